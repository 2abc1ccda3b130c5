import { calibrateGaitProfile } from '../../recording/gaitCalibration';
import { PERSISTED_QUERY_OPTIONS } from '../queryCache';
import { queryKeys } from '../queryKeys';
import { listCorrectedRides } from './endpoints';

/** Only the profile is cached: the sections behind it can be hundreds of kilobytes per horse. */
export function buildGaitProfileQuery(horseId) {
  return {
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.gaitProfile(horseId),
    async request(api) {
      const rides = await listCorrectedRides(api, horseId);
      return calibrateGaitProfile(
        rides.flatMap(({ sessionId, sections }) =>
          sections.map(section => ({ ...section, sessionId })),
        ),
      );
    },
  };
}
