import { Appearance } from 'react-native';

import type { SetPlatformAppearance } from '../appearance';

export const setPhoneAppearance: SetPlatformAppearance = (appearance) =>
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);

export const setBrowserAppearance: SetPlatformAppearance = (appearance) => {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
};
