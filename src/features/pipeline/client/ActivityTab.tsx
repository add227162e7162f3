import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { PropertyRow } from '@/features/property-card';
import { formatRelativeTime } from '@/lib';
import { EmptyState, IconCircle, PagedList, Text, useIsLargeText } from '@/ui';

import { activityAppearances } from '../labels';
import { ActivitySkeleton } from '../PipelineSkeletons';
import { useClientActivityQuery } from './queries';

interface ActivityEntryProps {
  entry: Schemas['ClientActivityItem'];
  buyerId: string;
}

function ActivityEntry({ entry, buyerId }: ActivityEntryProps) {
  const { t } = useLingui();
  const { label, icon, tone } = activityAppearances[entry.kind];
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconCircle name={icon} tone={tone} size={32} />
        <View className="my-1 w-0.5 flex-1 rounded-full bg-track" />
      </View>
      <View className="flex-1 gap-1.5 pb-5">
        <View className={isLargeText ? '' : 'min-h-8 flex-row items-center gap-2'}>
          <Text variant="callout" weight="medium" className="shrink grow">
            {t(label)}
          </Text>
          <Text variant="footnote" color="muted">
            {formatRelativeTime(entry.at)}
          </Text>
        </View>
        {entry.property && <PropertyRow property={entry.property} buyerId={buyerId} />}
      </View>
    </View>
  );
}

export function ActivityTab({ buyerId }: { buyerId: string }) {
  const { t } = useLingui();
  const activityQuery = useClientActivityQuery(buyerId);
  return (
    <PagedList
      query={activityQuery}
      gap={0}
      skeleton={<ActivitySkeleton />}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => (entry.property ? 'home' : 'text')}
      renderItem={({ item }) => <ActivityEntry entry={item} buyerId={buyerId} />}
      empty={
        <EmptyState
          icon="pulse-outline"
          title={t`No activity yet`}
          message={t`Homes that your client opens, saves or dismisses appear here as it happens.`}
        />
      }
    />
  );
}
