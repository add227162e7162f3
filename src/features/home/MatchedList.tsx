import { plural, t } from '@lingui/core/macro';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { invalidateQueryKeys, type Schemas } from '@/api';
import { setKeys, type PreferenceSet } from '@/features/preferences/queries';
import { PagedList } from '@/ui';

import { Discoveries } from './Discoveries';
import { NoMatches } from './EmptyLists';
import { FloatingButton } from './FloatingButton';
import { HomeCard } from './HomeCard';
import { ListHeader, ListSkeleton } from './ListHeader';
import { useMatchesQuery } from './queries';

type Row = Schemas['MatchItem'] | 'discoveries';

const CARD_COUNT_BEFORE_DISCOVERIES = 4;

interface MatchedListProps {
  set: PreferenceSet;
  /** Offers a refresh, since one that the buyer did not ask for would reorder the list. */
  hasNewMatches: boolean;
  onRefresh: () => void;
}

export function MatchedList({ set, hasNewMatches, onRefresh }: MatchedListProps) {
  const query = useMatchesQuery(set.id);
  const { items: matches, matchCount, isTruncated } = query;
  const listRef = useRef<FlashListRef<Row>>(null);

  const rows = useMemo((): Row[] => {
    if (matches.length === 0) return [];
    const index = CARD_COUNT_BEFORE_DISCOVERIES;
    return [...matches.slice(0, index), 'discoveries', ...matches.slice(index)];
  }, [matches]);
  const renderRow = useCallback(
    ({ item }: { item: Row }) =>
      item === 'discoveries' ? (
        <Discoveries set={set} />
      ) : (
        <View className="pb-4">
          <HomeCard item={item} setId={set.id} />
        </View>
      ),
    [set],
  );

  function refreshSet(): void {
    onRefresh();
    query.refresh();
    void invalidateQueryKeys([...setKeys.getSet(set.id), 'discoveries'], setKeys.list);
  }

  function showNewMatches(): void {
    refreshSet();
    listRef.current?.scrollToTop({ animated: true });
  }

  return (
    <View className="flex-1">
      <PagedList
        ref={listRef}
        query={{ ...query, refresh: refreshSet }}
        items={rows}
        gap={0}
        renderItem={renderRow}
        keyExtractor={(row) => (row === 'discoveries' ? row : row.property.id)}
        getItemType={(row) => typeof row}
        ListHeaderComponent={
          matchCount > 0 ? (
            <ListHeader
              title={
                isTruncated
                  ? t`Top ${matchCount} matches`
                  : plural(matchCount, { one: '# match', other: '# matches' })
              }
              order={t`Best fit first`}
            />
          ) : null
        }
        skeleton={<ListSkeleton />}
        empty={<NoMatches set={set} />}
        endMessage={t`That’s every match for now`}
      />
      {hasNewMatches && (
        <View className="absolute top-2 self-center">
          <FloatingButton icon="arrow-up" label={t`New matches`} onPress={showNewMatches} />
        </View>
      )}
    </View>
  );
}
