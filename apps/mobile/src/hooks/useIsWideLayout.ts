import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';

/** A large phone on its side is wide enough for the rail, but too short for its entries. */
const MIN_HEIGHT = 500;

/** True on a tablet or a wide browser window, where a side rail replaces the tab bar. */
export function useIsWideLayout(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= sizes.wideLayout && height >= MIN_HEIGHT;
}
