export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { small: 8, medium: 12, large: 16, extraLarge: 28, full: 999 } as const;

export const layout = {
  screenPadding: 16,
  tabletPadding: 24,
  heroPadding: 20,
  cardPadding: 16,
  cardGap: 12,
  sectionGap: 20,
  minTouchTarget: 44,
  headerHeight: 56,
  tabletBreakpoint: 900,
  tabletMinHeight: 500,
  maxContentWidth: 680,
  /** The window's width divided by the font scale, under which rows stack their parts. */
  minInlineWidth: 280,
} as const;

/** Milliseconds. */
export const durations = { short: 120, medium: 240, long: 600 } as const;
