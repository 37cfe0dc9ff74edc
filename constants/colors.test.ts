import { DARK_COLORS, LIGHT_COLORS, TONES } from '@/constants/colors';

const SURFACES = ['page', 'card', 'sheet'];
const TINTS = Object.values(TONES).map((tone) => tone.background);

const combinePairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const TEXT_PAIRS = [
  ...combinePairs(['text', 'textSecondary', 'textTertiary', 'accentText'], [...SURFACES, 'selected', ...TINTS]),
  ...combinePairs(['success', 'warning', 'danger'], SURFACES),
  ...combinePairs(
    ['textOnInverse', 'textOnInverseSecondary', 'accentOnInverse', 'dangerOnInverse'],
    ['inverse', 'overlay', 'skeletonOnInverse'],
  ),
  ...combinePairs(['onAccent'], ['accent', 'accentPressed']),
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
  ['onBadge', 'badge'],
];

const GRAPHIC_PAIRS = [
  ...combinePairs(['control', 'fieldBorder'], SURFACES),
  ...combinePairs(['accent', 'barOnInverse'], ['inverse']),
  ['onSwitchThumb', 'switchThumb'],
];

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/[0-9A-F]{2}/g)
    .map((hexChannel) => parseInt(hexChannel, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findPairsBelow(minRatio, pairs, colors) {
  return pairs
    .map(([foreground, background]) => ({
      foreground,
      background,
      ratio: getContrastRatio(colors[foreground], colors[background]),
    }))
    .filter(({ ratio }) => ratio < minRatio);
}

test('computes the published ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_, colors) => {
  test('every text and background pair has a contrast of at least 4.5', () => {
    expect(findPairsBelow(4.5, TEXT_PAIRS, colors)).toEqual([]);
  });

  test('fills and outlines that carry a state have a contrast of at least 3', () => {
    expect(findPairsBelow(3, GRAPHIC_PAIRS, colors)).toEqual([]);
  });
});
