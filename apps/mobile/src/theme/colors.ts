/** Colours that are the same in both schemes, because they sit on or form the brand gradient. */
export const brandColors = {
  primary: '#0072D1',
  onPrimary: '#FFFFFF',
  accent: '#00E8C6',
  onAccent: '#04231F',
  gradientStart: '#003D80',
  gradientEnd: '#0072D1',
  onGradient: '#FFFFFF',
  onGradientMuted: '#E3F1FF',
  /** Darkens the gradient, so that white text on it keeps its contrast near the teal glow. */
  gradientFill: 'rgba(0, 28, 64, 0.32)',
  gradientTrack: 'rgba(255, 255, 255, 0.22)',
  successFill: '#15803D',
  dangerFill: '#C81E1E',
  warningFill: '#A14A08',
  switchTrack: '#8492A6',
  toast: '#17202E',
  onToast: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',
};

export const lightColors = {
  ...brandColors,
  background: '#FAFAFA',
  surface: '#FFFFFF',
  fill: '#F1F5F9',
  border: '#E2E8F0',
  text: '#0A0A0A',
  muted: '#5B6B82',
  link: '#0066B3',
  linkTint: '#E6F4FF',
  danger: '#C81E1E',
  dangerTint: '#FEF0F0',
  dangerBorder: '#F8CACA',
  warning: '#A14A08',
  warningTint: '#FFF6E5',
  success: '#15803D',
  successTint: '#EEFBF2',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...brandColors,
  toast: '#222E41',
  background: '#121212',
  surface: '#1E1E1E',
  fill: '#2A2A2A',
  border: '#333333',
  text: '#FFFFFF',
  muted: '#9FADC0',
  link: '#4DB8FF',
  linkTint: '#0E2C45',
  danger: '#F87171',
  dangerTint: '#331A1A',
  dangerBorder: '#632626',
  warning: '#FBBF24',
  warningTint: '#33290F',
  success: '#4ADE80',
  successTint: '#12301D',
};

/** A meaning that a badge, disc or notice shows as a foreground colour on its tint. */
export type Tone = 'neutral' | 'link' | 'danger' | 'warning' | 'success';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'muted', background: 'fill' },
  link: { foreground: 'link', background: 'linkTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  success: { foreground: 'success', background: 'successTint' },
};
