import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import type { Schemas } from '@/api';
import { appendCount } from '@/features/deals/counts';
import { PropertyRow, PropertyRowSkeletons } from '@/features/property-card';
import { TRIAGE_STATES } from '@/features/triage/labels';
import { formatRelativeTime } from '@/lib';
import { EmptyState, PagedList, SegmentedControl } from '@/ui';

import { useClientTriageQuery } from './queries';

const LISTS = {
  viewFirst: {
    label: msg`View first`,
    icon: 'star-outline',
    empty: msg`Nothing to view first yet`,
  },
  saved: { label: msg`For later`, icon: 'heart-outline', empty: msg`Nothing saved for later yet` },
  dismissed: { label: msg`Dismissed`, icon: 'close-outline', empty: msg`Nothing dismissed yet` },
} as const;

export function SavedTab({ buyerId }: { buyerId: string }) {
  const { t } = useLingui();
  const counts = useClientTriageQuery(buyerId, 'viewFirst').data?.pages[0]?.counts;
  const [selectedState, setSelectedState] = useState<Schemas['TriageState']>();
  const state = selectedState ?? (counts?.viewFirst === 0 && counts.saved ? 'saved' : 'viewFirst');
  const triageQuery = useClientTriageQuery(buyerId, state);

  return (
    <>
      <SegmentedControl
        options={TRIAGE_STATES.map((value) => ({
          value,
          label: appendCount(
            t(LISTS[value].label),
            value === 'dismissed' ? undefined : counts?.[value],
          ),
        }))}
        value={state}
        onChange={setSelectedState}
        className="mx-4 mb-1 mt-2"
      />
      <PagedList
        key={state}
        query={triageQuery}
        skeleton={<PropertyRowSkeletons />}
        keyExtractor={(item) => item.property.id}
        renderItem={({ item }) => (
          <PropertyRow
            property={item.property}
            caption={formatRelativeTime(item.at)}
            buyerId={buyerId}
          />
        )}
        empty={
          <EmptyState
            icon={LISTS[state].icon}
            title={t(LISTS[state].empty)}
            message={t`Homes appear here the moment your client sorts them.`}
          />
        }
      />
    </>
  );
}
