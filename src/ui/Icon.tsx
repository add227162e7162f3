import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { useTheme, type ColorName } from '@/theme';

import { toneColors, type Tone } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** An icon up to this size sits in a line of text, and grows with it. */
const MAX_INLINE_SIZE = 19;

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps) {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={size <= MAX_INLINE_SIZE}
      maxFontSizeMultiplier={1.4}
      aria-hidden
    />
  );
}

interface IconCircleProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconCircle({ name, size = 44, tone = 'accent' }: IconCircleProps) {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <Icon name={name} size={Math.round(size * 0.46)} color={foreground} />
    </View>
  );
}
