import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { describePriceRange } from '@/features/preferences';
import { formatRelativeTime } from '@/lib';
import { Avatar, Badge, Card, Divider, Icon, Text, UnreadDot, useIsLargeText } from '@/ui';

import { activityAppearances, BADGE_ORDER, badgeAppearances } from './labels';
import type { Client } from './queries';

export const ClientCard = memo(function ClientCard({ client }: { client: Client }) {
  const { t } = useLingui();
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 3 : 1;
  const { buyerId, displayName, firstSet } = client;
  const badges = BADGE_ORDER.filter((badge) => client.badges.includes(badge));
  const activity = activityAppearances[client.lastActivityKind];
  const activityText = [t(activity.label), client.lastActivityAddress].filter(Boolean).join(' · ');
  const setSummary = firstSet
    ? `${describePriceRange(firstSet.priceMin, firstSet.priceMax)} · ${firstSet.name}`
    : t`No set yet`;
  const age = formatRelativeTime(client.lastActivityAt);
  const badgeNames = badges.map((badge) => t(badgeAppearances[badge].label)).join(', ');

  return (
    <Card
      accessibilityLabel={[displayName, badgeNames && t`New: ${badgeNames}`, activityText, age]
        .filter(Boolean)
        .join(', ')}
      className="gap-3"
      onPress={() =>
        router.push({ pathname: '/clients/[buyerId]', params: { buyerId, tab: badges[0] } })
      }
    >
      <View className="flex-row items-center gap-3">
        {!isLargeText && <Avatar name={displayName} />}
        <View className="flex-1">
          <Text weight={badges.length > 0 ? 'bold' : 'semibold'} numberOfLines={lineCount}>
            {displayName}
          </Text>
          <Text variant="subhead" color="secondary" numberOfLines={lineCount}>
            {setSummary}
          </Text>
        </View>
        {badges.length > 0 && <UnreadDot />}
      </View>
      {badges.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {badges.map((badge) => {
            const { label, icon, tone } = badgeAppearances[badge];
            return <Badge key={badge} label={t(label)} icon={icon} tone={tone} />;
          })}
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
