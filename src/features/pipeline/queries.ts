import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api, hasErrorStatus, unwrapResponse, usePagedQuery, type Schemas } from '@/api';

export type Client = Schemas['Client'];
export type ClientBadge = Schemas['ClientBadge'];

export const CLIENT_LISTS_KEY = ['clients', 'list'];

interface ClientFilters {
  search?: string;
  badge?: ClientBadge;
  enabled?: boolean;
}

export function useClientsQuery({ search = '', badge, enabled = true }: ClientFilters = {}) {
  return usePagedQuery({
    queryKey: [...CLIENT_LISTS_KEY, { search, badge }],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/clients', { params: { query: { search, badge, cursor } } })),
    placeholderData: keepPreviousData,
    meta: { persist: search === '' },
    enabled,
  });
}

export function useHasClientBadges(enabled = true): boolean {
  const firstPage = useClientsQuery({ enabled }).data?.pages[0];
  return (firstPage?.badgedClientCount ?? 0) > 0;
}

async function fetchClient(buyerId: string): Promise<Client | null> {
  try {
    return await unwrapResponse(api.GET('/clients/{buyerId}', { params: { path: { buyerId } } }));
  } catch (error) {
    if (hasErrorStatus(error, 403, 404)) return null;
    throw error;
  }
}

/** `data` is null if the agent has no access to the client. */
export function useClientQuery(buyerId: string) {
  return useQuery({
    queryKey: ['clients', buyerId],
    queryFn: () => fetchClient(buyerId),
    // Opening a client always checks that the agent still has access.
    staleTime: 0,
  });
}
