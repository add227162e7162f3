import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { EmptyState, PagedList, QueryView, Section, Text } from '@/ui';

import { PreferencesSkeleton, SetCardSkeleton } from '../PipelineSkeletons';
import { ChangeCard } from './ChangeCard';
import { ClientSetCard } from './ClientSetCard';
import { useClientChangesQuery, useClientSetsQuery } from './queries';

function ClientSets({ buyerId }: { buyerId: string }) {
  const { t } = useLingui();
  const setsQuery = useClientSetsQuery(buyerId);
  return (
    <QueryView query={setsQuery} skeleton={<SetCardSkeleton />}>
      {(sets) => (
        <View className="gap-3">
          {sets.length === 0 && (
            <EmptyState
              icon="options-outline"
              title={t`No preference sets yet`}
              message={t`What your client is looking for appears here once they describe it.`}
            />
          )}
          {sets.map((set) => (
            <ClientSetCard key={set.id} set={set} />
          ))}
        </View>
      )}
    </QueryView>
  );
}

/** The latest change comes first, since an alert about it is what usually leads here. */
export function PreferencesTab({ buyerId }: { buyerId: string }) {
  const { t } = useLingui();
  const changesQuery = useClientChangesQuery(buyerId);
  const [latestChange, ...earlierChanges] = changesQuery.items;

  return (
    <PagedList
      query={changesQuery}
      items={earlierChanges}
      skeleton={<PreferencesSkeleton />}
      keyExtractor={(change) => change.id}
      renderItem={({ item }) => <ChangeCard change={item} />}
      ListHeaderComponent={
        changesQuery.data && (
          <View className="gap-6 pb-3">
            {latestChange && (
              <Section title={t`Latest change`}>
                <ChangeCard change={latestChange} />
              </Section>
            )}
            <Section title={t`Preference sets`}>
              <ClientSets buyerId={buyerId} />
            </Section>
            {earlierChanges.length > 0 && <Section title={t`Earlier changes`} />}
          </View>
        )
      }
      empty={null}
      {...(changesQuery.data && {
        ListEmptyComponent: (
          <Text variant="footnote" color="muted" className="py-3 text-center">
            {t`Changes appear here as they happen.`}
          </Text>
        ),
      })}
    />
  );
}
