import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { formatNumber } from '@/lib';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max,
  step = 1,
  formatValue = formatNumber,
}: StepperProps) {
  const { t } = useLingui();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <Text>{label}</Text>
      <View className="flex-row items-center gap-1">
        <IconButton
          icon="remove"
          variant="surface"
          label={t`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="bodyStrong" aria-live="polite" className="min-w-14 text-center">
          {formatValue(value)}
        </Text>
        <IconButton
          icon="add"
          variant="surface"
          label={t`Increase ${label}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}
