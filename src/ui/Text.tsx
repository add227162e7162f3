import { createContext, use, type PropsWithChildren } from 'react';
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

/** Titles grow less than body text, as in the system's own type scale, and keep their order. */
const MAX_TITLE_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title1: 1.4,
  title2: 1.6,
  title3: 1.8,
};
const MAX_BODY_SCALE = 2;
const MAX_BAR_SCALE = 1.35;

const IsNestedContext = createContext(false);
const MaxScaleContext = createContext(MAX_BODY_SCALE);

/** Limits the text scale in a bar that does not scroll, so that it leaves room for the content. */
export function BarTextScale({ children }: PropsWithChildren) {
  return <MaxScaleContext value={MAX_BAR_SCALE}>{children}</MaxScaleContext>;
}

/** Lifts that limit for a modal, whose React parent may be a bar. */
export function BodyTextScale({ children }: PropsWithChildren) {
  return <MaxScaleContext value={MAX_BODY_SCALE}>{children}</MaxScaleContext>;
}

/** A nested Text inherits whatever it does not set. */
export function Text({ variant, color, weight, style, children, ...props }: TextProps) {
  const { colors } = useTheme();
  const isNested = use(IsNestedContext);
  const { weight: variantWeight, ...metrics } = textStyles[variant ?? 'body'];
  const hasOwnVariant = !isNested || variant !== undefined;
  const maxScale = Math.min(use(MaxScaleContext), MAX_TITLE_SCALES[variant ?? 'body'] ?? Infinity);

  return (
    <NativeText
      maxFontSizeMultiplier={hasOwnVariant ? maxScale : undefined}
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
