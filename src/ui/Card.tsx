import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { shadows } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface CardProps extends ViewProps {
  onPress?: () => void;
  padded?: boolean;
}

export function Card({ onPress, padded = true, className = '', style, ...props }: CardProps) {
  const cardProps = {
    ...props,
    className: `rounded-lg bg-surface ${padded ? 'p-4' : ''} ${className}`,
    style: [shadows.card, style],
  };
  return onPress ? (
    <Touchable feedback="card" onPress={onPress} {...cardProps} />
  ) : (
    <View {...cardProps} />
  );
}

export function Divider({ className = '' }: { className?: string }) {
  return <View className={`h-px bg-border ${className}`} />;
}

interface SectionProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  className?: string;
}

export function Section({ title, subtitle, action, className = '', children }: SectionProps) {
  const isStacked = useIsLargeText();
  return (
    <View className={`gap-3 ${className}`}>
      <View className={`gap-2 ${isStacked ? 'items-start' : 'flex-row items-center'}`}>
        <View className={`gap-0.5 ${isStacked ? '' : 'flex-1'}`}>
          <Text variant="title3" accessibilityRole="header">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="subhead" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
