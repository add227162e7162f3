import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';
import { useIsLargeText } from './useIsLargeText';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps) {
  const padding = useIsLargeText() ? 'py-4' : 'px-6 py-10';
  return (
    <View className={`grow items-center justify-center ${padding}`}>
      <IconCircle name={icon} size={72} tone={tone} />
      <Text variant="title3" accessibilityRole="header" className="mt-5 text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="callout" color="secondary" className="mt-2 max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-5 min-w-40" />}
      {children}
    </View>
  );
}
