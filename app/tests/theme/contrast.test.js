import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const TONES = ['primary', 'success', 'accent', 'warning', 'error', 'violet', 'teal', 'rose'];
const CONTAINERS = TONES.map((tone) => `${tone}Container`);
const SURFACES = ['background', 'surface', 'surfaceMuted'];

const BACKGROUNDS_BY_TEXT_TOKEN = {
  ...Object.fromEntries(TONES.map((tone) => [tone, [...SURFACES, `${tone}Container`]])),
  textPrimary: [...SURFACES, ...CONTAINERS, 'completionGradient'],
  textBody: [...SURFACES, ...CONTAINERS, 'completionGradient'],
  textSecondary: SURFACES,
  onPrimary: ['primaryGradient', 'nightGradient', 'playerBackground', 'destructive', 'mediaScrim'],
  onPlayerMuted: ['playerBackground', 'nightGradient', 'mediaPanel'],
  surface: TONES,
};

/** Returns [red, green, blue]. A translucent colour is composited over white, its worst case. */
function parseColor(color) {
  if (color.startsWith('#')) {
    return color.match(/\w\w/g).map((hex) => parseInt(hex, 16));
  }
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map((channel) => channel * alpha + 255 * (1 - alpha));
}

function getRelativeLuminance(color) {
  const [red, green, blue] = parseColor(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the backgroundTokens with a colour or gradient stop below minRatio against foreground. */
function findLowContrastTokens({ colors, foreground, backgroundTokens, minRatio }) {
  return backgroundTokens.filter((token) =>
    [colors[token]]
      .flat()
      .some((background) => getContrastRatio(foreground, background) < minRatio),
  );
}

test('getContrastRatio matches the WCAG value for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test('both themes define the same colour tokens', () => {
  expect(Object.keys(DARK_COLORS).sort()).toEqual(Object.keys(LIGHT_COLORS).sort());
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_themeName, colors) => {
  test.each(Object.entries(BACKGROUNDS_BY_TEXT_TOKEN))(
    '%s text has a contrast of 4.5 on each of its backgrounds',
    (textToken, backgroundTokens) => {
      const failingTokens = findLowContrastTokens({
        colors,
        foreground: colors[textToken],
        backgroundTokens,
        minRatio: MIN_TEXT_CONTRAST,
      });

      expect(failingTokens).toEqual([]);
    },
  );

  test('controlBorder has a contrast of 3 on background and surface', () => {
    const failingTokens = findLowContrastTokens({
      colors,
      foreground: colors.controlBorder,
      backgroundTokens: ['background', 'surface'],
      minRatio: MIN_CONTROL_CONTRAST,
    });

    expect(failingTokens).toEqual([]);
  });
});
