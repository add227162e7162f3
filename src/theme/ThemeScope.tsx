import { vars } from 'nativewind';
import { createContext, use, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors, palettes, toClassSuffix, type ColorName, type ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
}

const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: { ...palettes.light, ...fixedColors } },
  dark: { scheme: 'dark', colors: { ...palettes.dark, ...fixedColors } },
};

function createColorVariables(scheme: ColorScheme) {
  const entries = Object.entries(palettes[scheme]);
  return vars(
    Object.fromEntries(entries.map(([name, color]) => [`--color-${toClassSuffix(name)}`, color])),
  );
}

const colorVariables = { light: createColorVariables('light'), dark: createColorVariables('dark') };

const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Fills its parent and applies `scheme` to the color classes and `useTheme` below it. */
export function ThemeScope({ scheme, children }: PropsWithChildren<{ scheme: ColorScheme }>) {
  return (
    <ThemeContext value={themes[scheme]}>
      <View style={[styles.fill, colorVariables[scheme]]}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
