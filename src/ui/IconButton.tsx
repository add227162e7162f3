import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { UnreadDot } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  plain: { className: 'h-11 w-11', color: 'primary', iconSize: 23 },
  surface: {
    className: 'h-11 w-11 border border-border bg-surface',
    color: 'primary',
    iconSize: 21,
  },
  tinted: { className: 'h-11 w-11 bg-accent-tint', color: 'accentText', iconSize: 21 },
  filled: { className: 'h-11 w-11 bg-accent', color: 'onAccent', iconSize: 21 },
  overlay: { className: 'h-9 w-9 bg-black/55', color: 'white', iconSize: 20 },
} satisfies Record<string, { className: string; color: ColorName; iconSize: number }>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The name that a screen reader announces. */
  label: string;
  variant?: keyof typeof variants;
  color?: ColorName;
  hasDot?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  hasDot = false,
  className = '',
  ...props
}: IconButtonProps) {
  const appearance = variants[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      feedback="icon"
      className={`h-11 w-11 items-center justify-center ${className}`}
      {...props}
    >
      <View className={`items-center justify-center rounded-full ${appearance.className}`}>
        <Icon name={icon} size={appearance.iconSize} color={color ?? appearance.color} />
      </View>
      {hasDot && <UnreadDot className="absolute right-2.5 top-2" />}
    </Touchable>
  );
}
