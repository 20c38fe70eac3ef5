import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and when large text leaves as little room for a line. */
export function useIsNarrowWindow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
