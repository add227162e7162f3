import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  primary: { className: 'bg-accent', color: 'onAccent' },
  secondary: { className: 'border border-border-strong bg-surface', color: 'primary' },
  tinted: { className: 'bg-accent-tint', color: 'accentText' },
  text: { className: '', color: 'accentText' },
  danger: { className: 'bg-danger', color: 'onAccent' },
  dangerText: { className: '', color: 'danger' },
  light: { className: 'bg-white', color: 'night' },
  translucent: { className: 'bg-white/15', color: 'white' },
} satisfies Record<string, { className: string; color: ColorName }>;

/** A dimmed fill would make its label unreadable. */
const disabledAppearance = { className: 'bg-track', color: 'muted' } as const;
const FILLED_VARIANTS: (keyof typeof variants)[] = ['primary', 'tinted', 'danger'];

const sizeClassNames = {
  small: 'min-h-11 rounded-md px-3 py-1.5',
  medium: 'min-h-12 rounded-lg px-4 py-2',
  large: 'min-h-14 rounded-lg px-5 py-3',
};

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: keyof typeof sizeClassNames;
  icon?: IconName;
  /** Shows a spinner in place of the label and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  loading = false,
  disabled,
  className = '',
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const isFilled = FILLED_VARIANTS.includes(variant);
  const { className: variantClassName, color } =
    disabled && isFilled ? disabledAppearance : variants[variant];

  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={loading}
      disabled={disabled}
      dimsWhenDisabled={!isFilled}
      onPress={() => {
        if (!loading) onPress();
      }}
      className={`justify-center ${sizeClassNames[size]} ${variantClassName} ${className}`}
      {...props}
    >
      <View className={`flex-row items-center justify-center gap-2 ${loading ? 'opacity-0' : ''}`}>
        {icon && <Icon name={icon} size={size === 'small' ? 17 : 19} color={color} />}
        <Text
          variant={size === 'small' ? 'subhead' : 'body'}
          weight="semibold"
          color={color}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
      {loading && <ActivityIndicator color={colors[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}
