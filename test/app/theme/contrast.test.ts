import { darkPalette, lightPalette, TONES } from '../../../src/theme';

const SURFACE_TEXT_COLORS = [
  'text',
  'textSecondary',
  'textMuted',
  'danger',
  'success',
  'link',
  'warning',
];

const COLOR_PAIRS = [
  ...Object.values(TONES),
  { foreground: 'onPrimary', background: 'danger' },
  { foreground: 'onPrimary', background: 'success' },
  { foreground: 'text', background: 'selectedFill' },
  { foreground: 'text', background: 'warningFill' },
  ...['canvas', 'card', 'inputFill'].flatMap(background =>
    SURFACE_TEXT_COLORS.map(foreground => ({ foreground, background })),
  ),
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  test.each(COLOR_PAIRS)(
    '$foreground on $background has a contrast of at least 4.5',
    ({ foreground, background }) => {
      expect(
        getContrastRatio(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
