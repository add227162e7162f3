import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { toneColors, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** An inline message. The danger tone is announced by screen readers. */
export function Notice({
  message,
  title,
  tone = 'accent',
  icon = defaultIcons[tone],
  className = '',
  children,
}: NoticeProps) {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row gap-2.5 rounded-lg p-3.5 ${className}`}
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={19} color={foreground} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="subhead" weight="semibold" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="subhead">{message}</Text>
        {children}
      </View>
    </View>
  );
}
