import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { PropertyRowSkeletons } from '@/features/property-card';
import { EmptyState, PagedList, SegmentedControl } from '@/ui';

import { ListingReviewCard } from './ListingReviewCard';
import { useListingQueueQuery } from './queries';

export function ListingsTab() {
  const { t } = useLingui();
  const [queue, setQueue] = useState<'open' | 'hidden'>('open');
  const listingsQuery = useListingQueueQuery(queue === 'hidden');

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'open', label: t`To review` },
          { value: 'hidden', label: t`Hidden` },
        ]}
        value={queue}
        onChange={setQueue}
        className="mx-4 mb-1 mt-2"
      />
      <PagedList
        key={queue}
        query={listingsQuery}
        skeleton={<PropertyRowSkeletons />}
        keyExtractor={(item) => item.property.id}
        // The key keeps one listing's pending action from showing on a recycled card.
        renderItem={({ item }) => <ListingReviewCard key={item.property.id} item={item} />}
        empty={
          queue === 'hidden' ? (
            <EmptyState
              icon="eye-off-outline"
              tone="neutral"
              title={t`No hidden listings`}
              message={t`A listing that you hide waits here until you restore it.`}
            />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title={t`No listings to review`}
              message={t`Listings that buyers report, or that look wrong on import, appear here.`}
            />
          )
        }
      />
    </>
  );
}
