import { useApiMutation, useApiQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import { resetGaitCalibration } from './endpoints';
import { buildGaitProfileQuery } from './gaitProfileQuery';

/** The speed ranges of an own horse. */
export function useGaitProfile(horseId) {
  return useApiQuery(buildGaitProfileQuery(horseId));
}

export function useResetGaitCalibration(horseId) {
  return useApiMutation({
    request: api => resetGaitCalibration(api, horseId),
    invalidatedKeys: [queryKeys.gaitProfile(horseId)],
  });
}
