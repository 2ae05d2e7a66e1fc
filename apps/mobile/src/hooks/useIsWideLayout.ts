import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';

/** True on a tablet or a wide browser window, where a side rail replaces the tab bar. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayout;
}
