import type { ReactElement, ReactNode } from 'react';

import type { Page, usePagedQuery } from '@/api';
import { PagedList, Text } from '@/ui';

import { DealCardSkeletons } from './DealSkeletons';
import type { Deal } from './types';

interface GroupedDealListProps<Item extends Deal> {
  query: ReturnType<typeof usePagedQuery<Page<Item>>>;
  /** In display order. Consecutive deals with the same heading form a group. */
  deals: readonly Item[];
  getHeading: (deal: Item) => string;
  renderDeal: (deal: Item) => ReactElement;
  header?: ReactElement;
  empty: ReactNode;
}

export function GroupedDealList<Item extends Deal>({
  query,
  deals,
  getHeading,
  renderDeal,
  header,
  empty,
}: GroupedDealListProps<Item>) {
  const headings = deals.map(getHeading);

  return (
    <PagedList
      query={query}
      items={deals}
      keyExtractor={(deal) => deal.id}
      renderItem={({ item, index }) => (
        <>
          {headings[index] !== headings[index - 1] && (
            <Text
              variant="title3"
              accessibilityRole="header"
              className={index ? 'pb-3 pt-3' : 'pb-3'}
            >
              {headings[index]}
            </Text>
          )}
          {renderDeal(item)}
        </>
      )}
      ListHeaderComponent={header}
      skeleton={<DealCardSkeletons />}
      empty={empty}
    />
  );
}
