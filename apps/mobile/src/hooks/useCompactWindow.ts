import { useWindowDimensions } from 'react-native';

/** Both are measured at normal font size: larger text makes the same window count as smaller. */
const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 700;

/** True where details go below their label instead of beside it. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** True where a full-size picture would push a screen's buttons out of view. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
