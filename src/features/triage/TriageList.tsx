import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Schemas } from '@/api';
import { PropertyRowSkeletons } from '@/features/property-card';
import { EmptyState, PagedList } from '@/ui';

import { triageAppearances, type TriageState } from './labels';
import { MoveSheet } from './MoveSheet';
import { useTriageListQuery } from './queries';
import { TriageRow, type Selection } from './TriageRow';
import { ViewFirstList } from './ViewFirstList';

const EMPTY_TEXTS = {
  viewFirst: {
    title: msg`Your shortlist starts here`,
    message: msg`Tap the star on the homes you’d like to see first, then put them in order.`,
  },
  saved: {
    title: msg`Nothing saved yet`,
    message: msg`Tap the heart to keep a home. We’ll tell you if its price or status changes.`,
  },
  dismissed: {
    title: msg`Nothing dismissed`,
    message: msg`Homes you dismiss leave your matches and wait here, in case you change your mind.`,
  },
};

interface TriageListProps {
  state: TriageState;
  selection: Selection | null;
  onOpenMenu: () => void;
}

export function TriageList({ state, selection, onOpenMenu }: TriageListProps) {
  const { t } = useLingui();
  const query = useTriageListQuery(state);
  const [menuItem, setMenuItem] = useState<Schemas['TriageItem']>();

  const openMenu = useCallback(
    (item: Schemas['TriageItem']) => {
      setMenuItem(item);
      onOpenMenu();
    },
    [onOpenMenu],
  );

  const rowProps = { selection, onOpenMenu: openMenu };

  return (
    <>
      {state === 'viewFirst' && query.items.length > 0 ? (
        <ViewFirstList items={query.items} onEndReached={query.loadNextPage} {...rowProps} />
      ) : (
        <PagedList
          query={query}
          renderItem={({ item }) => <TriageRow item={item} {...rowProps} />}
          keyExtractor={(item) => item.property.id}
          skeleton={<PropertyRowSkeletons />}
          empty={
            <EmptyState
              icon={triageAppearances[state].icon}
              title={t(EMPTY_TEXTS[state].title)}
              message={t(EMPTY_TEXTS[state].message)}
              action={{ label: t`Browse matches`, onPress: () => router.navigate('/home') }}
            />
          }
        />
      )}
      {menuItem && (
        <MoveSheet item={menuItem} items={query.items} onClosed={() => setMenuItem(undefined)} />
      )}
    </>
  );
}
