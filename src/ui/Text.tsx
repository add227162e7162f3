import { createContext, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fontFamilies,
  textStyles,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
}

const LARGE_FONT_SIZE = 22;

const IsNestedContext = createContext(false);

/** A nested Text inherits whatever it does not set. */
export function Text({ variant, color, weight, style, children, ...props }: TextProps) {
  const { colors } = useTheme();
  const isNested = use(IsNestedContext);
  const { weight: variantWeight, ...metrics } = textStyles[variant ?? 'body'];
  const hasOwnVariant = !isNested || variant !== undefined;

  return (
    <NativeText
      // Titles grow less than body text, as in the system's own type scale.
      maxFontSizeMultiplier={metrics.fontSize >= LARGE_FONT_SIZE ? 1.5 : 2}
      // React Native translates `aria-live` for a View, but not for a Text.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[
        hasOwnVariant && metrics,
        (hasOwnVariant || weight) && { fontFamily: fontFamilies[weight ?? variantWeight] },
        (!isNested || color) && { color: colors[color ?? 'primary'] },
        variant === 'overline' && { textTransform: 'uppercase' },
        style,
      ]}
      {...props}
    >
      <IsNestedContext value>{children}</IsNestedContext>
    </NativeText>
  );
}
