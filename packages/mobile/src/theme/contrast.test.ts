import { darkColors, lightColors, toneColors } from './colors';
import { getContrastRatio, getReadableTextColor } from './contrast';

const MIN_TEXT_CONTRAST = 4.5;

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(Object.entries(toneColors))(
    'keeps %s text readable on every surface it uses',
    (_, { foreground, background }) => {
      for (const surface of [background, 'canvas', 'surfaceMuted'] as const) {
        expect(getContrastRatio(colors[foreground], colors[surface])).toBeGreaterThanOrEqual(
          MIN_TEXT_CONTRAST,
        );
      }
    },
  );

  test.each([
    ['onAccent', 'accent'],
    ['onInverse', 'surfaceInverse'],
    ['accentOnInverse', 'surfaceInverse'],
  ] as const)('keeps %s readable on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each([
  ['#FFD400', lightColors.black],
  ['#1B2A6B', lightColors.white],
])('chooses readable text for the route colour %s', (routeColor, expectedColor) => {
  expect(getReadableTextColor(routeColor)).toBe(expectedColor);
});
