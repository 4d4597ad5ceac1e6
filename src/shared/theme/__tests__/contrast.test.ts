import { type ColorName, TINT_NAMES } from '../colors';
import { DARK_THEME, LIGHT_THEME } from '../theme';
import { type ColorPair, FILLS, TONES } from '../tones';

/** Implements the WCAG 2 definition for a `#RRGGBB` colour. */
function computeLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground: string, background: string): number {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]): ColorPair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

const TONE_BACKGROUNDS = Object.values(TONES).map((tone) => tone.background);
const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...Object.values(FILLS),
  ...listPairs(['text'], ['background', ...TONE_BACKGROUNDS]),
  ...listPairs(
    ['textMuted', 'accent', 'lent', 'borrowed', 'warning', 'danger'],
    ['background', 'surface'],
  ),
  ...listPairs(['onSummary'], ['summary', 'summaryTile']),
  ...listPairs(['onSnackbar', 'snackbarAction'], ['snackbar']),
  ...listPairs(['onMedia'], ['media']),
];
const OUTLINE_PAIRS = listPairs(['outline'], ['background', 'surface']);

test('computeContrast returns 21 for black on white', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([LIGHT_THEME, DARK_THEME])('the $colorScheme theme', ({ colors, tints }) => {
  test.each(TEXT_PAIRS)('$foreground on $background reaches 4.5:1', (pair) => {
    const contrast = computeContrast(colors[pair.foreground], colors[pair.background]);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TINT_NAMES)('the %s tint reaches 4.5:1', (tintName) => {
    const contrast = computeContrast(tints[tintName].foreground, tints[tintName].background);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });

  test.each(OUTLINE_PAIRS)('$foreground on $background reaches 3:1', (pair) => {
    const contrast = computeContrast(colors[pair.foreground], colors[pair.background]);

    expect(contrast).toBeGreaterThanOrEqual(3);
  });
});
