const GOLD = '#D4A017';
const INK = '#1A1A1A';
const WHITE = '#FFFFFF';

const SHARED_COLORS = {
  accent: GOLD,
  accentPressed: '#A88A24',
  onAccent: INK,
  textOnInverse: '#F5F5F7',
  textOnInverseSecondary: '#B9B2A3',
  accentOnInverse: '#E8C766',
  dangerOnInverse: '#FF8A8A',
  barOnInverse: '#786B46',
  skeletonOnInverse: '#33322F',
  badge: '#D41212',
  onBadge: WHITE,
  switchThumb: WHITE,
  onSwitchThumb: '#6B5B2E',
  backdrop: '#00000080',
  shadow: '#00000040',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  page: WHITE,
  card: '#FFF9EC',
  selected: '#F7ECD0',
  sheet: WHITE,
  /** The spend card and the segmented track, which are dark in both themes. */
  inverse: INK,
  /** Toasts and banners. In the dark theme they are lighter than the cards that they cover. */
  overlay: INK,
  border: '#E8D5A0',
  fieldBorder: '#A78E5D',
  switchOff: '#CFC0A0',
  track: '#E8DFCB',
  bar: '#D9BE78',
  text: INK,
  textSecondary: '#6B5B2E',
  textTertiary: '#786954',
  accentText: '#88660F',
  /** A progress bar's fill, a switch that is on, and a selected outline. */
  control: '#AC8113',
  success: '#0B7A55',
  warning: '#AB5215',
  danger: '#D41212',
  neutralTint: '#F4EFE4',
  accentTint: '#FAF0D7',
  successTint: '#E4F2E8',
  warningTint: '#FAECDC',
  dangerTint: '#FEE9E5',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  page: '#0D1018',
  card: '#16171C',
  selected: '#26262C',
  sheet: '#1C1C20',
  inverse: '#1C1C20',
  overlay: '#2E2E35',
  border: '#2E2E35',
  fieldBorder: '#6A6A79',
  switchOff: '#45454F',
  track: '#2E2E35',
  bar: '#6F581A',
  text: '#F5F5F7',
  textSecondary: '#A1A1AA',
  textTertiary: '#8F8F97',
  accentText: GOLD,
  control: GOLD,
  success: '#2BB673',
  warning: '#E8792C',
  danger: '#F15959',
  neutralTint: '#222328',
  accentTint: '#2B261B',
  successTint: '#182A26',
  warningTint: '#2D211C',
  dangerTint: '#2E1E23',
};

export const TONES = {
  neutral: { foreground: 'textTertiary', background: 'neutralTint' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
