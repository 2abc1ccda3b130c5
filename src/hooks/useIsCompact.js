import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const COMPACT_WIDTH = 350;

/** Tells whether a narrow phone or large system text leaves too little room for full-size titles. */
export function useIsCompact() {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
