import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Feather.font };

const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';

// Inter's tabular feature also widens hyphens and punctuation, so only the variants for figures use it.
const FIGURES: TextStyle = { fontFamily: BOLD, fontVariant: ['tabular-nums'] };

export const TYPOGRAPHY = {
  mainAmount: { ...FIGURES, fontSize: 40, lineHeight: 48, letterSpacing: -1.2 },
  detailAmount: { ...FIGURES, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  statistic: { ...FIGURES, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  metric: { ...FIGURES, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  headline: { fontFamily: BOLD, fontSize: 28, lineHeight: 33, letterSpacing: -0.7 },
  screenTitle: { fontFamily: BOLD, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  sheetTitle: { fontFamily: BOLD, fontSize: 19, lineHeight: 25, letterSpacing: -0.2 },
  cardTitle: { fontFamily: BOLD, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: REGULAR, fontSize: 15 },
  body: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
  chip: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  smallLabel: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 14 },
  sectionLabel: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 14, letterSpacing: 0.6, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The font scale limit for text in a bar that never scrolls away, or in a fixed grid. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

/** The font scale limit for labels that sit side by side in narrow columns. */
export const COLUMN_FONT_SCALE_LIMIT = 1.15;

export const DEFAULT_FONT_SCALE_LIMIT = 2;

/** Text that is large already grows less, as the system's own titles do, so that its words fit a line. */
export const FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  mainAmount: COMPACT_FONT_SCALE_LIMIT,
  detailAmount: COMPACT_FONT_SCALE_LIMIT,
  headline: COMPACT_FONT_SCALE_LIMIT,
  screenTitle: COMPACT_FONT_SCALE_LIMIT,
  sheetTitle: 1.5,
  statistic: 1.6,
};
