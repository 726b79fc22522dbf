import {applyOpacity, createTheme} from './theme';

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the colour pairs whose WCAG contrast ratio is below minimumRatio. */
function findLowContrastPairs(theme, foregrounds, backgrounds, minimumRatio) {
  return foregrounds.flatMap(foreground =>
    backgrounds.flatMap(background => {
      const luminances = [foreground, background].map(
        name => computeLuminance(theme.colors[name]) + 0.05,
      );
      const ratio = Math.max(...luminances) / Math.min(...luminances);
      return ratio < minimumRatio ? [{foreground, background, ratio}] : [];
    }),
  );
}

const SURFACES = ['background', 'surface', 'surfaceRaised'];
const TEXT_COLORS = ['text', 'textMuted', 'success', 'warning', 'destructive'];
const STATE_COLORS = ['safe', 'followingClose', 'closingFast', 'neutral'];

const THEME_OPTIONS = [true, false].flatMap(isDark =>
  [true, false].flatMap(isHighContrast =>
    [true, false].map(isColorBlind => ({isDark, isHighContrast, isColorBlind})),
  ),
);

describe.each(THEME_OPTIONS)('theme %j', options => {
  const theme = createTheme({...options, fontScale: 1});
  const textRatio = options.isHighContrast ? 7 : 4.5;

  it(`gives text ${textRatio}:1 on every surface`, () => {
    expect(
      findLowContrastPairs(theme, TEXT_COLORS, SURFACES, textRatio),
    ).toEqual([]);
  });

  it(`gives the primary button's label ${textRatio}:1`, () => {
    expect(
      findLowContrastPairs(theme, ['textInverse'], ['text'], textRatio),
    ).toEqual([]);
  });

  it('gives chart fills 3:1 on a card', () => {
    expect(findLowContrastPairs(theme, STATE_COLORS, ['surface'], 3)).toEqual(
      [],
    );
  });

  if (options.isDark) {
    it(`gives the readout and the banner's label ${textRatio}:1`, () => {
      const counterparts = ['background', 'textInverse'];
      expect(
        findLowContrastPairs(theme, STATE_COLORS, counterparts, textRatio),
      ).toEqual([]);
    });
  }
});

it('appends an opacity as two hex digits', () => {
  expect(applyOpacity('#102030', 0.04)).toBe('#1020300a');
});
