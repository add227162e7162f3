export const fontFamilies = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  semibold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
};

export type FontWeight = keyof typeof fontFamilies;

interface TextStyleToken {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  weight: FontWeight;
}

export const textStyles = {
  display: { fontSize: 34, lineHeight: 40, letterSpacing: -0.7, weight: 'bold' },
  title1: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, weight: 'bold' },
  title2: { fontSize: 22, lineHeight: 28, letterSpacing: -0.3, weight: 'semibold' },
  title3: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 24, letterSpacing: 0, weight: 'regular' },
  bodyStrong: { fontSize: 16, lineHeight: 24, letterSpacing: 0, weight: 'semibold' },
  callout: { fontSize: 15, lineHeight: 22, letterSpacing: 0, weight: 'regular' },
  subhead: { fontSize: 14, lineHeight: 20, letterSpacing: 0.1, weight: 'regular' },
  footnote: { fontSize: 13, lineHeight: 18, letterSpacing: 0.1, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0.2, weight: 'regular' },
  overline: { fontSize: 11, lineHeight: 14, letterSpacing: 0.6, weight: 'semibold' },
} satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof textStyles;

export const radii = { sm: 6, md: 10, lg: 14, xl: 20, '2xl': 28 };

export const shadows = {
  card: { boxShadow: '0 2px 10px rgba(15, 31, 61, 0.06)' },
  thumb: { boxShadow: '0 1px 3px rgba(15, 31, 61, 0.14)' },
  floating: { boxShadow: '0 8px 20px rgba(15, 31, 61, 0.16)' },
  bar: { boxShadow: '0 -4px 16px rgba(15, 31, 61, 0.08)' },
};

export const springs = {
  standard: { dampingRatio: 1, duration: 400 },
  quick: { dampingRatio: 1, duration: 280 },
};

export const fadeDurationsMs = { quick: 160, standard: 220, slow: 320 };

export const pressScales = { button: 0.97, card: 0.985, row: 0.99, icon: 0.86 };

export const SCREEN_MARGIN = 16;
