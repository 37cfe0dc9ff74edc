export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const SCREEN_MARGIN = SPACING.xl;
export const CARD_PADDING = SPACING.lg;
export const CARD_GAP = SPACING.md;

export const RADIUS = { tile: 10, control: 14, card: 16, spendCard: 20, sheet: 24, pill: 999 } as const;

export const SIZE = {
  touchTarget: 44,
  header: 56,
  tabBar: 56,
  row: 56,
  tile: 38,
  largeButton: 54,
  segmentedControl: 38,
  progressBar: 6,
  banner: 32,
} as const;
