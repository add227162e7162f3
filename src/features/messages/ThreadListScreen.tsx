import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { PushPermissionCard } from '@/features/notifications';
import { useCurrentUser } from '@/session';
import { PagedList, Screen, SearchField } from '@/ui';

import { NoThreads } from './NoThreads';
import { useThreadsQuery } from './queries';
import { SharedHomes } from './SharedHomes';
import { ThreadRow } from './ThreadRow';
import { useThreadSearch } from './useThreadSearch';

export function ThreadListScreen() {
  const { t } = useLingui();
  const isBuyer = useCurrentUser().role === 'buyer';
  const { searchText, setSearchText, search, query } = useThreadSearch();
  const [firstThread] = query.items;
  const threadCount = useThreadsQuery().items.length;
  const hasSearchField = !isBuyer && (threadCount > 1 || searchText !== '');

  return (
    <Screen title={t`Messages`}>
      {hasSearchField && (
        <View className="px-4">
          <SearchField label={t`Search clients`} value={searchText} onChange={setSearchText} />
        </View>
      )}
      <PagedList
        query={query}
        keyExtractor={(thread) => thread.id}
        renderItem={({ item }) => <ThreadRow thread={item} />}
        gap={8}
        empty={<NoThreads search={search} onLinkAgent={() => router.push('/agent-link')} />}
        {...(isBuyer &&
          firstThread && {
            ListFooterComponent: (
              <>
                <PushPermissionCard dismissible className="mt-3" />
                <SharedHomes thread={firstThread} />
              </>
            ),
          })}
      />
    </Screen>
  );
}
