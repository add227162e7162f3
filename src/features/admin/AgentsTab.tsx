import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { ReasonSheet, type ReasonRequest } from '@/features/reason-sheet/ReasonSheet';
import { EmptyState, PagedList, SearchField, SegmentedControl, useSearchText } from '@/ui';

import { AgentReviewCard } from './AgentReviewCard';
import { useAgentsQuery } from './queries';
import { ReviewCardSkeletons } from './ReviewCardSkeletons';

export function AgentsTab() {
  const { t } = useLingui();
  const { agentName } = useLocalSearchParams<{ agentName?: string }>();
  const [status, setStatus] = useState<Schemas['AgentStatus']>(agentName ? 'approved' : 'pending');
  const { searchText, setSearchText, search } = useSearchText(agentName);
  const [reasonRequest, setReasonRequest] = useState<ReasonRequest | null>(null);
  const isSearchable = status !== 'pending';
  const agentsQuery = useAgentsQuery(status, isSearchable ? search : '');

  return (
    <>
      <View className="gap-2 px-4 pb-1 pt-2">
        <SegmentedControl
          options={[
            { value: 'pending', label: t`Pending` },
            { value: 'approved', label: t`Approved` },
            { value: 'rejected', label: t`Rejected` },
          ]}
          value={status}
          onChange={setStatus}
        />
        {isSearchable && (
          <SearchField label={t`Search agents`} value={searchText} onChange={setSearchText} />
        )}
      </View>
      <PagedList
        key={status}
        query={agentsQuery}
        skeleton={<ReviewCardSkeletons />}
        keyExtractor={(agent) => agent.userId}
        // The key keeps one agent's pending action from showing on a recycled card.
        renderItem={({ item }) => (
          <AgentReviewCard key={item.userId} agent={item} onRequestReason={setReasonRequest} />
        )}
        empty={
          isSearchable ? (
            <EmptyState
              icon="people-outline"
              tone="neutral"
              title={search ? t`No agent matches “${search}”` : t`No agents here yet`}
              message={
                search
                  ? t`Try part of a name, license or brokerage, or look under the other status.`
                  : t`Agents appear here once you decide on their license.`
              }
            />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title={t`No agents are waiting`}
              message={t`We’ll notify you when someone sends a license.`}
            />
          )
        }
      />
      {reasonRequest && (
        <ReasonSheet request={reasonRequest} onClosed={() => setReasonRequest(null)} />
      )}
    </>
  );
}
