import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useThreadsQuery } from './queries';

const DEBOUNCE_MS = 250;

export function useThreadSearch() {
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), DEBOUNCE_MS);
  return { searchText, setSearchText, search, query: useThreadsQuery(search) };
}
