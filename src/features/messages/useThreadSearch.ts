import { useSearchText } from '@/ui';

import { useThreadsQuery } from './queries';

export function useThreadSearch() {
  const { searchText, setSearchText, search } = useSearchText();
  return { searchText, setSearchText, search, query: useThreadsQuery(search) };
}
