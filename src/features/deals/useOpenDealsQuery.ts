import { useEffect } from 'react';

import { usePagedQuery, type Page } from '@/api';

import type { Deal } from './types';

interface OpenDealsOptions<Item> {
  collection: 'showings' | 'offers';
  fetchPage: (query: { stage: 'open'; limit: number; cursor?: string }) => Promise<Page<Item>>;
  enabled: boolean;
}

const PAGE_SIZE = 100;

/** The open deals of all of an agent's clients. Loads every page, so that they can be sorted. */
export function useOpenDealsQuery<Item extends Deal>(options: OpenDealsOptions<Item>) {
  const query = usePagedQuery<Page<Item>>({
    queryKey: [options.collection, { stage: 'open' }],
    fetchPage: (cursor) => options.fetchPage({ stage: 'open', limit: PAGE_SIZE, cursor }),
    enabled: options.enabled,
  });
  const { data, loadNextPage } = query;
  useEffect(loadNextPage, [data, loadNextPage]);
  return query;
}
