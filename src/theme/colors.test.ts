import { darkColors, lightColors, toneColorNames, type ColorName } from './colors';
import { heroGradients } from './hero';

const MIN_CONTRAST = 4.5;

function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(firstColor: string, secondColor: string): number {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const BODY_TEXT_COLORS = ['textPrimary', 'textSecondary', 'accent', 'successText', 'warningText', 'errorText'] as const;
const TEXT_PAIRS: (readonly [ColorName, ColorName])[] = [
  ...BODY_TEXT_COLORS.flatMap((text) => [[text, 'background'] as const, [text, 'surface'] as const]),
  ...Object.values(toneColorNames).map(({ text, container }) => [text, container] as const),
  ['onPrimary', 'primary'],
  ['onPrimary', 'destructive'],
  ['onInverseSurface', 'inverseSurface'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('text in the %s theme meets WCAG AA', (_, colors) => {
  const failingPairs = TEXT_PAIRS.filter(([text, ground]) => getContrast(colors[text], colors[ground]) < MIN_CONTRAST);

  expect(failingPairs).toEqual([]);
});

test.each(Object.entries(heroGradients))('secondary text on the %s hero meets WCAG AA', (_, gradient) => {
  const contrasts = gradient.colors.map((color) => getContrast(gradient.textSecondary, color));

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
