import { toneColors } from '@/ui/tones';

import { addAlpha, fixedColors, palettes, type ColorName } from './colors';

function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast(firstColor: string, secondColor: string) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type ColorPair = [text: ColorName, background: ColorName];

const textColors = [
  'primary',
  'secondary',
  'muted',
  'accentText',
  'success',
  'warning',
  'danger',
] as const;
const backgrounds = ['page', 'surface', 'recessed'] as const;

const colorPairs: ColorPair[] = [
  ...textColors.flatMap((text) => backgrounds.map((background): ColorPair => [text, background])),
  ...Object.values(toneColors).flatMap(({ foreground, background }): ColorPair[] => [
    [foreground, background],
    ['primary', background],
  ]),
  ['primary', 'thumb'],
  ['muted', 'track'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['surface', 'primary'],
  ['accentTint', 'primary'],
  ['amber', 'night'],
];

test.each(['light', 'dark'] as const)('all %s text has a contrast of at least 4.5', (scheme) => {
  const colors = { ...palettes[scheme], ...fixedColors };

  const failingPairs = colorPairs.filter(
    ([text, background]) => computeContrast(colors[text], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});

test('a zero opacity is written with two digits', () => {
  expect(addAlpha('#0F1F3D', 0)).toBe('#0F1F3D00');
});
