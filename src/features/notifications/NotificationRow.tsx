import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { formatRelativeTime } from '@/lib';
import { shadows } from '@/theme';
import { IconCircle, Text, Touchable, UnreadDot, type IconName, type Tone } from '@/ui';

import type { Notification } from './queries';

const APPEARANCES: Record<Notification['kind'], { name: IconName; tone: Tone }> = {
  newMatch: { name: 'sparkles', tone: 'accent' },
  listingUpdate: { name: 'pricetag', tone: 'warning' },
  prefChange: { name: 'options', tone: 'accent' },
  newClient: { name: 'person-add', tone: 'success' },
  showing: { name: 'calendar', tone: 'accent' },
  offer: { name: 'document-text', tone: 'accent' },
  letter: { name: 'ribbon', tone: 'accent' },
  message: { name: 'chatbubble', tone: 'accent' },
  agentStatus: { name: 'shield-checkmark', tone: 'accent' },
  adminReview: { name: 'flag', tone: 'accent' },
};
const UNKNOWN_KIND_APPEARANCE = { name: 'notifications', tone: 'neutral' } as const;

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const { t } = useLingui();
  const { kind, title, body, at, read } = notification;
  const age = formatRelativeTime(at);

  return (
    <Touchable
      feedback="row"
      accessibilityLabel={[!read && t`Unread`, title, body, age].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row gap-3 rounded-lg bg-surface p-3.5"
      style={shadows.card}
    >
      <IconCircle {...(APPEARANCES[kind] ?? UNKNOWN_KIND_APPEARANCE)} />
      <View className="flex-1 gap-0.5">
        <Text variant="callout" weight={read ? 'medium' : 'bold'} numberOfLines={3}>
          {title}
        </Text>
        {body ? (
          <Text variant="subhead" color="secondary" numberOfLines={2}>
            {body}
          </Text>
        ) : null}
        <Text variant="caption" color={read ? 'muted' : 'accentText'} className="mt-0.5">
          {age}
        </Text>
      </View>
      {!read && <UnreadDot className="mt-1.5" />}
    </Touchable>
  );
}
