import { Checkbox as NativeCheckbox } from 'expo-checkbox';
import { View } from 'react-native';

import { radii, useTheme } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hasError?: boolean;
  className?: string;
}

export function Checkbox({
  label,
  subtitle,
  value,
  onChange,
  hasError,
  className = '',
}: CheckboxProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityRole="checkbox"
      accessibilityLabel={label}
      accessibilityHint={subtitle}
      aria-checked={value}
      feedback="row"
      onPress={() => onChange(!value)}
      className={`min-h-11 flex-row items-center gap-3 py-1.5 ${className}`}
    >
      <View aria-hidden className="pointer-events-none">
        <NativeCheckbox
          value={value}
          color={value ? colors.accent : colors[hasError ? 'danger' : 'muted']}
          style={{ width: 22, height: 22, borderRadius: radii.sm, backgroundColor: colors.surface }}
        />
      </View>
      <View className="flex-1">
        <Text variant="callout">{label}</Text>
        {subtitle ? (
          <Text variant="footnote" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
