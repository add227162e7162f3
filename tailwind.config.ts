import type { Config } from 'tailwindcss';

import { fixedColors, palettes, toClassSuffix } from './src/theme/colors';
import { radii } from './src/theme/tokens';

// ThemeScope sets these variables to the active scheme's palette.
const schemeColors = Object.keys(palettes.light)
  .map(toClassSuffix)
  .map((suffix) => [suffix, `var(--color-${suffix})`]);
const borderRadii = Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]);

export default {
  content: [`${__dirname}/{app,src}/**/*.{ts,tsx}`],
  darkMode: 'class',
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require('nativewind/preset')],
  theme: {
    colors: { transparent: 'transparent', ...fixedColors, ...Object.fromEntries(schemeColors) },
    borderRadius: { none: '0px', full: '9999px', ...Object.fromEntries(borderRadii) },
  },
} satisfies Config;
