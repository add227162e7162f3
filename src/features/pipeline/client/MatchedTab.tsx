import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { appendCount } from '@/features/deals/counts';
import { useOpenThread } from '@/features/messages';
import { PropertyCard, PropertyCardSkeletons } from '@/features/property-card';
import { Chip, EmptyState, PagedList } from '@/ui';

import { useClientMatchesQuery, useClientSetsQuery } from './queries';

export function MatchedTab({ buyerId }: { buyerId: string }) {
  const { t } = useLingui();
  const openThread = useOpenThread();
  const sets = useClientSetsQuery(buyerId).data ?? [];
  const [selectedSetId, setSelectedSetId] = useState<string>();
  const selectedSet = sets.find((set) => set.id === selectedSetId);
  const matchesQuery = useClientMatchesQuery(buyerId, selectedSet?.id);
  const shownSet = selectedSet ?? sets[0];

  return (
    <PagedList
      query={matchesQuery}
      gap={16}
      skeleton={<PropertyCardSkeletons />}
      ListHeaderComponentStyle={{ paddingBottom: sets.length > 1 ? 8 : 0 }}
      ListHeaderComponent={
        shownSet && sets.length > 1 ? (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            className="-mx-4"
            contentContainerClassName="gap-2 px-4"
          >
            {sets.map((set) => (
              <Chip
                key={set.id}
                accessibilityRole="radio"
                label={appendCount(set.name, set.matchCount)}
                selected={set.id === shownSet.id}
                onPress={() => setSelectedSetId(set.id)}
              />
            ))}
          </ScrollView>
        ) : null
      }
      keyExtractor={(match) => match.property.id}
      renderItem={({ item }) => (
        <PropertyCard
          property={item.property}
          score={item.score}
          reason={item.reasons[0]}
          buyerId={buyerId}
        />
      )}
      empty={
        <EmptyState
          icon="home-outline"
          title={t`No matches yet`}
          message={t`A wider area or price range may help. Send a message to suggest one.`}
          action={{ label: t`Send a message`, onPress: () => openThread(buyerId) }}
        />
      }
    />
  );
}
