import { View } from 'react-native';

import { useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toneColors, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

/** A status. In a column, pass `className="self-start"` so that it does not stretch. */
export function Badge({ label, tone = 'neutral', icon, className = '' }: BadgeProps) {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2 py-1 ${className}`}
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="overline" color={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** A read-only attribute, such as a feature of a home. */
export function Tag({ label, icon }: { label: string; icon?: IconName }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 rounded-full bg-track px-3 py-1.5">
      {icon && <Icon name={icon} size={14} color="secondary" />}
      <Text variant="footnote" weight="medium" className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Decorative: the enclosing control's accessible name must say what is unread. */
export function UnreadDot({ className = '' }: { className?: string }) {
  return <View className={`h-2.5 w-2.5 rounded-full bg-accent ${className}`} />;
}
