export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;

export const radii = { chip: 12, button: 14, card: 16, hero: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 54,
  row: 54,
  iconSmall: 14,
  iconInline: 16,
  icon: 20,
  iconLarge: 26,
  dot: 8,
  border: 1,
  borderStrong: 2,
  /** How far beyond the window a list renders rows. Each row adds to the time it takes to open. */
  listDrawDistance: 200,
  contentWidth: 640,
  dialogWidth: 400,
  formWidth: 400,
  sideRail: 230,
  wideLayout: 900,
} as const;

export const durations = { fast: 150, normal: 220, slow: 300 } as const;

export const opacities = { pressed: 0.72, disabled: 0.45 } as const;

export const shadows = {
  card: '0 1px 2px rgba(15, 23, 42, 0.04)',
  raised: '0 8px 24px rgba(0, 61, 128, 0.24)',
} as const;
