import { plural, t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { AgentCodeCard } from '@/features/agent-onboarding/AgentCodeCard';
import { useThreadsQuery } from '@/features/messages/queries';
import { useWaitingCounts } from '@/features/schedule/useWaitingCounts';
import { EmptyState, IconButton, PagedList, Screen, SearchField, Sheet, useSearchText } from '@/ui';

import { BadgeFilters, type BadgeFilter } from './BadgeFilters';
import { ClientCard } from './ClientCard';
import { ClientCardSkeletons } from './PipelineSkeletons';
import { useClientsQuery } from './queries';
import { WaitingDeals } from './WaitingDeals';

function describeCounts(
  { clientCount, badgedClientCount }: Schemas['ClientPage'],
  hasOtherWork: boolean,
): string {
  const clients = plural(clientCount, { one: '# client', other: '# clients' });
  if (badgedClientCount === 0) return hasOtherWork ? clients : t`${clients} · All caught up`;
  return `${clients} · ${plural(badgedClientCount, { one: '# needs you', other: '# need you' })}`;
}

export function PipelineScreen() {
  const { t } = useLingui();
  const { searchText, setSearchText, search } = useSearchText();
  const [filter, setFilter] = useState<BadgeFilter>('all');
  const [isCodeVisible, setIsCodeVisible] = useState(false);
  const clientsQuery = useClientsQuery({ search, badge: filter === 'all' ? undefined : filter });
  const waitingDealCount = useWaitingCounts().totalCount;
  const unreadThreads = useThreadsQuery().items.filter((thread) => thread.unreadCount > 0);
  const firstPage = clientsQuery.data?.pages[0];
  const hasClients = firstPage !== undefined && firstPage.clientCount > 0;

  function clearFilters() {
    setSearchText('');
    setFilter('all');
  }

  return (
    <Screen
      title={t`Pipeline`}
      subtitle={
        hasClients
          ? describeCounts(firstPage, waitingDealCount + unreadThreads.length > 0)
          : undefined
      }
      actions={
        <IconButton
          icon="person-add-outline"
          label={t`Invite a client`}
          variant="surface"
          onPress={() => setIsCodeVisible(true)}
        />
      }
    >
      {(hasClients || clientsQuery.isPending || searchText !== '') && (
        <View className="px-4 py-1">
          <SearchField label={t`Search clients`} value={searchText} onChange={setSearchText} />
        </View>
      )}
      <BadgeFilters counts={firstPage?.badgeCounts} value={filter} onChange={setFilter} />
      <PagedList
        query={clientsQuery}
        skeleton={<ClientCardSkeletons />}
        ListHeaderComponent={
          hasClients && filter === 'all' && search === '' ? <WaitingDeals /> : null
        }
        keyExtractor={(client) => client.buyerId}
        renderItem={({ item }) => (
          <ClientCard
            client={item}
            unreadThreadId={unreadThreads.find(({ buyerId }) => buyerId === item.buyerId)?.id}
          />
        )}
        empty={
          hasClients ? (
            <EmptyState
              icon={search ? 'search-outline' : 'checkmark-done-outline'}
              tone="neutral"
              title={search ? t`No client matches “${search}”` : t`You’ve seen them all`}
              action={{ label: t`Show all clients`, onPress: clearFilters }}
            />
          ) : (
            <>
              <EmptyState
                icon="people-outline"
                title={t`No clients yet — share your agent code.`}
                message={t`Buyers who enter it appear here. Only you can see them.`}
              />
              <AgentCodeCard />
            </>
          )
        }
      />
      <Sheet
        visible={isCodeVisible}
        title={t`Invite a client`}
        subtitle={t`They enter your code in Dormer and appear in your pipeline.`}
        onClose={() => setIsCodeVisible(false)}
      >
        <AgentCodeCard />
      </Sheet>
    </Screen>
  );
}
