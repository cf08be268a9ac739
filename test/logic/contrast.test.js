import { THEMES, TINT_OPACITY } from '../../src/constants/theme';
import { SWATCHES } from '../../src/domain/swatches';

const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'surfaceMuted', 'accentMuted'];
const TEXT_PAIRS = [
  ...['text', 'textMuted', 'accent', 'danger', 'warning', 'success'].flatMap((foreground) =>
    NEUTRAL_BACKGROUNDS.map((background) => [foreground, background]),
  ),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['danger', 'dangerMuted'],
  ['warning', 'warningMuted'],
];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

function blendChannels(topColor, bottomColor, opacity) {
  const bottomChannels = parseChannels(bottomColor);
  return parseChannels(topColor).map(
    (value, index) => value * opacity + bottomChannels[index] * (1 - opacity),
  );
}

/** The relative luminance of WCAG 2. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foregroundColor, backgroundChannels) {
  const luminances = [parseChannels(foregroundColor), backgroundChannels].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has a contrast ratio of 21', () => {
  expect(getContrastRatio('#000000', parseChannels('#FFFFFF'))).toBe(21);
});

describe.each(Object.entries(THEMES))('the %s theme', (_, { colors, getPriorityColor }) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (foreground, background) => {
    const ratio = getContrastRatio(colors[foreground], parseChannels(colors[background]));

    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(SWATCHES))('a %s bar on its track has a contrast of 3', (_, colour) => {
    const ratio = getContrastRatio(getPriorityColor(colour), parseChannels(colors.surfaceMuted));

    expect(ratio).toBeGreaterThanOrEqual(3);
  });

  test.each(Object.entries(SWATCHES))(
    'the caption of a %s banner has a contrast of 4.5',
    (_, colour) => {
      const tint = blendChannels(getPriorityColor(colour), colors.surface, TINT_OPACITY.strong);

      expect(getContrastRatio(colors.textMuted, tint)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
