import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { fontFamilies, useActiveScheme, useColors } from '../theme';

const fonts: Theme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const colors = useColors();
  const scheme = useActiveScheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts,
      colors: {
        primary: colors.link,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, scheme],
  );
}
