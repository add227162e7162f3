import { plural, t } from '@lingui/core/macro';
import { useCallback } from 'react';

import { describeCriteria } from '@/features/preferences';
import type { PreferenceSet } from '@/features/preferences/queries';
import { Chip, EmptyState, PagedList } from '@/ui';

import { NoListings } from './EmptyLists';
import { HomeCard } from './HomeCard';
import { ListHeader, ListSkeleton } from './ListHeader';
import { useAreaQuery, type HomeItem } from './queries';

interface AllListProps {
  set: PreferenceSet;
  isNarrowed: boolean;
  onNarrowedChange: (isNarrowed: boolean) => void;
}

export function AllList({ set, isNarrowed, onNarrowedChange }: AllListProps) {
  const query = useAreaQuery(set.id, isNarrowed);
  const homeCount = query.data?.pages[0]?.totalCount ?? 0;
  const renderItem = useCallback(
    ({ item }: { item: HomeItem }) => <HomeCard item={item} setId={set.id} />,
    [set.id],
  );

  const header = (
    <ListHeader
      title={query.data ? plural(homeCount, { one: '# home', other: '# homes' }) : ''}
      order={t`Newest first`}
    >
      {describeCriteria(set).length > 0 ? (
        <Chip
          icon="funnel-outline"
          label={t`Fits this set`}
          selected={isNarrowed}
          onPress={() => onNarrowedChange(!isNarrowed)}
        />
      ) : undefined}
    </ListHeader>
  );
  const narrowedEmptyState = (
    <EmptyState
      icon="funnel-outline"
      title={t`No homes fit this set’s price and size`}
      action={{ label: t`Show every home`, onPress: () => onNarrowedChange(false) }}
    />
  );

  return (
    <PagedList
      query={query}
      gap={16}
      renderItem={renderItem}
      keyExtractor={(item) => item.property.id}
      ListHeaderComponent={homeCount > 0 || isNarrowed ? header : null}
      skeleton={<ListSkeleton />}
      empty={isNarrowed ? narrowedEmptyState : <NoListings set={set} />}
      endMessage={t`That’s every home in this area`}
    />
  );
}
