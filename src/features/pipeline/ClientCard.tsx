import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { openThread } from '@/features/messages/useOpenThread';
import { describePriceRange } from '@/features/preferences';
import { formatRelativeTime } from '@/lib';
import { Avatar, Badge, Card, Divider, Icon, Text, UnreadDot, useIsLargeText } from '@/ui';

import { activityAppearances, BADGE_ORDER, badgeAppearances, messageAppearance } from './labels';
import type { Client } from './queries';

interface ClientCardProps {
  client: Client;
  /** The client's thread, if it has unread messages. */
  unreadThreadId?: string;
}

export const ClientCard = memo(function ClientCard({ client, unreadThreadId }: ClientCardProps) {
  const { t } = useLingui();
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 3 : 1;
  const { buyerId, displayName, firstSet } = client;
  const badges = BADGE_ORDER.filter((badge) => client.badges.includes(badge));
  const appearances = [
    ...badges.map((badge) => badgeAppearances[badge]),
    ...(unreadThreadId ? [messageAppearance] : []),
  ];
  const activity = activityAppearances[client.lastActivityKind];
  const activityText = [t(activity.label), client.lastActivityAddress].filter(Boolean).join(' · ');
  const setSummary = firstSet
    ? `${describePriceRange(firstSet.priceMin, firstSet.priceMax)} · ${firstSet.name}`
    : t`No set yet`;
  const age = formatRelativeTime(client.lastActivityAt);
  const badgeNames = appearances.map(({ label }) => t(label)).join(', ');

  function openNews() {
    if (unreadThreadId && badges.length === 0) openThread(unreadThreadId);
    else router.push({ pathname: '/clients/[buyerId]', params: { buyerId, tab: badges[0] } });
  }

  return (
    <Card
      accessibilityLabel={[displayName, badgeNames && t`New: ${badgeNames}`, activityText, age]
        .filter(Boolean)
        .join(', ')}
      className="gap-3"
      onPress={openNews}
    >
      <View className="flex-row items-center gap-3">
        {!isLargeText && <Avatar name={displayName} />}
        <View className="flex-1">
          <Text weight={appearances.length > 0 ? 'bold' : 'semibold'} numberOfLines={lineCount}>
            {displayName}
          </Text>
          <Text variant="subhead" color="secondary" numberOfLines={lineCount}>
            {setSummary}
          </Text>
        </View>
        {appearances.length > 0 && <UnreadDot />}
      </View>
      {appearances.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {appearances.map(({ label, icon, tone }) => (
            <Badge key={icon} label={t(label)} icon={icon} tone={tone} />
          ))}
        </View>
      )}
      <Divider />
      <View className="flex-row gap-2">
        <View className="pt-0.5">
          <Icon name={activity.icon} size={14} color="muted" />
        </View>
        <View className={`flex-1 ${isLargeText ? '' : 'flex-row gap-2'}`}>
          <Text
            variant="footnote"
            color="secondary"
            numberOfLines={lineCount + 1}
            className="shrink grow"
          >
            {activityText}
          </Text>
          <Text variant="footnote" color="muted" className="shrink-0">
            {age}
          </Text>
        </View>
      </View>
    </Card>
  );
});
