import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { formatRelativeTime } from '@/lib';
import { shadows } from '@/theme';
import {
  IconCircle,
  Text,
  Touchable,
  UnreadDot,
  type IconName,
  type Tone,
  useIsLargeText,
} from '@/ui';

import type { Notification } from './queries';

const APPEARANCES: Record<Notification['kind'], { name: IconName; tone: Tone }> = {
  newMatch: { name: 'sparkles', tone: 'accent' },
  listingUpdate: { name: 'home', tone: 'warning' },
  prefChange: { name: 'options', tone: 'accent' },
  newClient: { name: 'person-add', tone: 'success' },
  showing: { name: 'calendar', tone: 'warning' },
  offer: { name: 'pricetag', tone: 'success' },
  letter: { name: 'document-text', tone: 'accent' },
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
  const { name, tone } = APPEARANCES[kind] ?? UNKNOWN_KIND_APPEARANCE;
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      feedback="row"
      accessibilityLabel={[!read && t`Unread`, title, body, age].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row gap-3 rounded-lg bg-surface p-3.5"
      style={shadows.card}
    >
      {!isLargeText && <IconCircle name={name} tone={read ? 'neutral' : tone} />}
      <View className="flex-1 gap-0.5">
        <Text
          variant="callout"
          weight={read ? 'medium' : 'bold'}
          numberOfLines={isLargeText ? 5 : 3}
        >
          {title}
        </Text>
        {body ? (
          <Text variant="subhead" color="secondary" numberOfLines={isLargeText ? 4 : 2}>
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
