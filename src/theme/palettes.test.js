import {darkPalette, lightPalette} from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = [
  'background',
  'surface',
  'inputBackground',
  'selectedBackground',
];
const BACKGROUNDS_BY_TEXT_COLOR = {
  textStrong: [...SURFACES, 'segmentThumb', 'tonalBackground'],
  text: SURFACES,
  textMuted: [...SURFACES, 'segmentTrack', 'tonalBackground'],
  link: [...SURFACES, 'tonalBackground'],
  danger: SURFACES,
  success: SURFACES,
  onButton: ['buttonBackground'],
  onDanger: ['danger'],
  onInverse: ['inverseSurface'],
  inverseLink: ['inverseSurface'],
  onBanner: ['banner'],
  onBannerMuted: ['banner'],
  bannerHighlight: ['banner'],
};

/** The relative luminance that WCAG 2 defines, of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(digits => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...pair) {
  const luminances = pair.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

/** Returns each of `textColors` with each of `backgrounds` on which it fails WCAG AA. */
function listLowContrastPairs(textColors, backgrounds) {
  return textColors
    .flatMap(text => backgrounds.map(background => [text, background]))
    .filter(pair => getContrast(...pair) < MIN_TEXT_CONTRAST);
}

test('the check rejects white text on the accent colour', () => {
  expect(getContrast('#FFFFFF', '#007AFF')).toBeCloseTo(4.02);
});

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_, {colors, tones, gradients}) => {
  test.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    '%s meets AA on %j',
    (textName, backgroundNames) => {
      const backgrounds = backgroundNames.map(name => colors[name]);
      expect(listLowContrastPairs([colors[textName]], backgrounds)).toEqual([]);
    },
  );

  test.each(Object.keys(tones))(
    'the %s fill carries its tone and body text',
    name => {
      const {text, fill} = tones[name];
      expect(listLowContrastPairs([text, colors.text], [fill])).toEqual([]);
    },
  );

  test('every tone meets AA as text on a card', () => {
    const textColors = Object.values(tones).map(({text}) => text);
    expect(listLowContrastPairs(textColors, [colors.surface])).toEqual([]);
  });

  test('text meets AA on the revenue gradient, except in its brightest corner', () => {
    const textColors = [colors.onGradient, colors.onGradientMuted];
    const stops = gradients.revenue.slice(0, -1);
    expect(listLowContrastPairs(textColors, stops)).toEqual([]);
  });

  test.each(['welcome', 'amountPanel', 'success'])(
    'text meets AA on the %s gradient',
    name => {
      const textColors = [colors.textStrong, colors.textMuted];
      expect(listLowContrastPairs(textColors, gradients[name])).toEqual([]);
    },
  );
});
