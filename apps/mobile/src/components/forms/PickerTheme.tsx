import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { en, registerTranslation } from 'react-native-paper-dates';

import { type ColorName, fontFamilies, useActiveScheme, useColors } from '../../theme';
import { Icon, type IconSource } from '../common/Icon';

/** The pickers take only their wording from the locale, and the app's wording is English. */
export const PICKER_LOCALE = 'en';
registerTranslation(PICKER_LOCALE, en);

const ICONS_BY_MATERIAL_NAME: Record<string, IconSource> = {
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'chevron-down': ChevronDown,
  'clock-outline': Clock,
  'keyboard-outline': Keyboard,
};

const PAPER_SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Icon source={ICONS_BY_MATERIAL_NAME[name] ?? ChevronDown} colorHex={color} size={size} />
  ),
};

const BASE_FONTS = configureFonts({
  config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
});

/** The calendar sets its day numbers in `bodySmall`. */
const PAPER_FONTS = { ...BASE_FONTS, bodySmall: BASE_FONTS.bodyMedium };

interface PickerThemeProps {
  /** The colour behind the picker; the calendar paints its header in it. */
  backgroundColor: ColorName;
  children: ReactNode;
}

/** Gives react-native-paper-dates the app's colours, type and icons. */
export function PickerTheme({ backgroundColor, children }: PickerThemeProps): ReactElement {
  const colors = useColors();
  const isDark = useActiveScheme() === 'dark';
  const theme = useMemo(() => {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    return {
      ...baseTheme,
      fonts: PAPER_FONTS,
      colors: {
        ...baseTheme.colors,
        // Paper uses `primary` for text as well as for fills.
        primary: colors.link,
        onPrimary: colors.surface,
        primaryContainer: colors.linkTint,
        onPrimaryContainer: colors.link,
        tertiaryContainer: colors.linkTint,
        onTertiaryContainer: colors.link,
        surface: colors[backgroundColor],
        surfaceVariant: colors.fill,
        onSurface: colors.text,
        onSurfaceVariant: colors.text,
        outline: colors.border,
        outlineVariant: colors.border,
        backdrop: colors.scrim,
        elevation: { ...baseTheme.colors.elevation, level3: colors[backgroundColor] },
      },
    };
  }, [backgroundColor, colors, isDark]);
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
