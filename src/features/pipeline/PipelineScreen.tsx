import { plural, t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { AgentCodeCard } from '@/features/agent-onboarding/AgentCodeCard';
import {
  EmptyState,
  IconButton,
  PagedList,
  PillTabs,
  Screen,
  SearchField,
  Sheet,
  useSearchText,
} from '@/ui';

import { ClientCard } from './ClientCard';
import { BADGE_ORDER, badgeAppearances } from './labels';
import { useClientsQuery, type ClientBadge } from './queries';

type Filter = ClientBadge | 'all';

function describeCounts({ clientCount, badgedClientCount }: Schemas['ClientPage']): string {
  const clients = plural(clientCount, { one: '# client', other: '# clients' });
  if (badgedClientCount === 0) return t`${clients} · All caught up`;
  return `${clients} · ${plural(badgedClientCount, { one: '# needs you', other: '# need you' })}`;
}

interface BadgeFiltersProps {
  counts?: Schemas['BadgeCounts'];
  value: Filter;
  onChange: (filter: Filter) => void;
}

function BadgeFilters({ counts, value, onChange }: BadgeFiltersProps) {
  const { t } = useLingui();
  const options = BADGE_ORDER.filter((badge) => counts?.[badge] || badge === value).map(
    (badge) => ({
      value: badge,
      label: [t(badgeAppearances[badge].label), counts?.[badge]].filter(Boolean).join(' · '),
    }),
  );
  if (options.length === 0) return null;
  return (
    <PillTabs<Filter>
      options={[{ value: 'all', label: t`All` }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}

export function PipelineScreen() {
  const { t } = useLingui();
  const { searchText, setSearchText, search } = useSearchText();
  const [filter, setFilter] = useState<Filter>('all');
  const [isCodeVisible, setIsCodeVisible] = useState(false);
  const clientsQuery = useClientsQuery({ search, badge: filter === 'all' ? undefined : filter });
  const firstPage = clientsQuery.data?.pages[0];
  const hasClients = firstPage !== undefined && firstPage.clientCount > 0;

  function clearFilters() {
    setSearchText('');
    setFilter('all');
  }

  return (
    <Screen
      title={t`Pipeline`}
      subtitle={hasClients ? describeCounts(firstPage) : undefined}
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
        keyExtractor={(client) => client.buyerId}
        renderItem={({ item }) => <ClientCard client={item} />}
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
