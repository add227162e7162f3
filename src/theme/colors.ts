/** Colors that are the same in both schemes: the mark, and what is drawn over photos. */
export const fixedColors = {
  night: '#0F1F3D',
  amber: '#F5A524',
  white: '#FFFFFF',
  black: '#000000',
};

const lightColors = {
  page: '#F1F2F6',
  surface: '#FFFFFF',
  recessed: '#F5F5F5',
  /** Tracks and skeletons, which must show on both `page` and `surface`. */
  track: '#E3E5EB',
  /** The selected segment on a `track`. */
  thumb: '#FFFFFF',
  border: '#E5E5E5',
  borderStrong: '#D4D4D4',
  primary: '#171717',
  secondary: '#525252',
  muted: '#666666',
  accent: '#2563EB',
  accentText: '#1D4ED8',
  accentTint: '#DBEAFE',
  onAccent: '#FFFFFF',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
};

export type Palette = typeof lightColors;
export type ColorName = keyof Palette | keyof typeof fixedColors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Palette = {
  page: '#0A0A0A',
  surface: '#171717',
  recessed: '#262626',
  track: '#2E2E2E',
  thumb: '#4A4A4A',
  border: '#2B2B2B',
  borderStrong: '#404040',
  primary: '#FAFAFA',
  secondary: '#B0B0B0',
  muted: '#969696',
  accent: '#3B82F6',
  accentText: '#7DB1FB',
  accentTint: '#172554',
  onAccent: '#0A0A0A',
  success: '#22C55E',
  successTint: '#052E16',
  warning: '#F59E0B',
  warningTint: '#451A03',
  danger: '#F87171',
  dangerTint: '#450A0A',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightColors, dark: darkColors };

/** Converts a token name to its class suffix: `accentTint` becomes `accent-tint`. */
export function toClassSuffix(colorName: string): string {
  return colorName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Adds an opacity from 0 to 1 to a `#RRGGBB` color. */
export function addAlpha(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}
