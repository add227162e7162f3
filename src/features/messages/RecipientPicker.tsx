import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { useCurrentUser } from '@/session';
import { Avatar, QueryView, SearchField, Text, Touchable } from '@/ui';

import { NoThreads } from './NoThreads';
import type { Thread } from './threadHistory';
import { useThreadSearch } from './useThreadSearch';

export function RecipientPicker({
  onSelect,
  onLinkAgent,
}: {
  onSelect: (thread: Thread) => void;
  onLinkAgent: () => void;
}) {
  const { t } = useLingui();
  const isAgent = useCurrentUser().role === 'agent';
  const { searchText, setSearchText, search, query } = useThreadSearch();

  return (
    <View className="gap-1">
      {isAgent && (
        <SearchField label={t`Search clients`} value={searchText} onChange={setSearchText} />
      )}
      <QueryView query={query}>
        {() => query.items.length === 0 && <NoThreads search={search} onLinkAgent={onLinkAgent} />}
      </QueryView>
      {query.items.map((thread) => (
        <Touchable
          key={thread.id}
          feedback="row"
          accessibilityLabel={thread.counterpart.displayName}
          onPress={() => onSelect(thread)}
          className="flex-row items-center gap-3 py-2"
        >
          <Avatar name={thread.counterpart.displayName} />
          <Text weight="medium" className="flex-1">
            {thread.counterpart.displayName}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
