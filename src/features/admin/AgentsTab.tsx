import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { EmptyState, PagedList, SearchField, SegmentedControl, useSearchText } from '@/ui';

import { AgentReviewCard } from './AgentReviewCard';
import { NoteSheet, type NoteRequest } from './NoteSheet';
import { useAgentsQuery } from './queries';

export function AgentsTab() {
  const { t } = useLingui();
  const { agentName } = useLocalSearchParams<{ agentName?: string }>();
  const [status, setStatus] = useState<Schemas['AgentStatus']>(agentName ? 'approved' : 'pending');
  const { searchText, setSearchText, search } = useSearchText(agentName);
  const [noteRequest, setNoteRequest] = useState<NoteRequest | null>(null);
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
          <SearchField
            label={t`Name, license or brokerage`}
            value={searchText}
            onChange={setSearchText}
          />
        )}
      </View>
      <PagedList
        key={status}
        query={agentsQuery}
        keyExtractor={(agent) => agent.userId}
        // The key keeps one agent's pending action from showing on a recycled card.
        renderItem={({ item }) => (
          <AgentReviewCard key={item.userId} agent={item} onRequestNote={setNoteRequest} />
        )}
        empty={
          isSearchable ? (
            <EmptyState
              icon="people-outline"
              tone="neutral"
              title={search ? t`No agent matches “${search}”` : t`No agents here`}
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
      {noteRequest && <NoteSheet request={noteRequest} onClosed={() => setNoteRequest(null)} />}
    </>
  );
}
