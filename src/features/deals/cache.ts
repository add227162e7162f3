import { useQuery } from '@tanstack/react-query';

import { hasErrorStatus, invalidateQueryKeys, queryClient, type PagedData } from '@/api';
import { showErrorToast } from '@/ui';

import { dealErrorMessages } from './errorMessages';
import type { Deal } from './types';

type Collection = 'showings' | 'offers';

function findListedDeal<Item extends Deal>(collection: Collection, id: string): Item | undefined {
  return queryClient
    .getQueriesData<PagedData<Item>>({ predicate: ({ queryKey }) => queryKey.includes(collection) })
    .flatMap(([, data]) => data?.pages?.flatMap((page) => page.items) ?? [])
    .find((deal) => deal.id === id);
}

/** Opens from a list's copy, so that the screen needs neither a wait nor a connection. */
export function useDealQuery<Item extends Deal>(
  collection: Collection,
  id: string,
  fetchDeal: () => Promise<Item>,
) {
  const query = useQuery({
    queryKey: [collection, id],
    queryFn: fetchDeal,
    initialData: () => findListedDeal<Item>(collection, id),
    initialDataUpdatedAt: 0,
  });
  const hasLostAccess = hasErrorStatus(query.error, 403, 404);
  return { ...query, data: hasLostAccess ? undefined : query.data };
}

function refreshDeals(collection: Collection): void {
  void invalidateQueryKeys([collection], ['clients']);
}

export function storeDeal(collection: Collection, deal: Deal): void {
  queryClient.setQueryData([collection, deal.id], deal);
  refreshDeals(collection);
}

/** Shows why a transition failed, and fetches the state that the other side may have set. */
export function reportFailedTransition(collection: Collection, error: Error): void {
  showErrorToast(error, dealErrorMessages);
  refreshDeals(collection);
}
