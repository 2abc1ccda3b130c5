import { useHorses } from '../../data/horses/hooks';
import { getShortHorseName } from '../../data/horses/horseNames';
import { useRecorderState } from './useRecorderState';

/** Returns the short name of the current ride's horse, or null if the rider no longer has it. */
export function useRideHorseName() {
  const horseId = useRecorderState(state => state.setup?.horseId);
  const horse = useHorses().data?.find(({ id }) => id === horseId);
  return horse ? getShortHorseName(horse.name) : null;
}
