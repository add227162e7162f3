import { useQuery } from '@tanstack/react-query';

import {
  api,
  invalidateQueryKeys,
  unwrapResponse,
  useApiMutation,
  usePagedQuery,
  type Schemas,
} from '@/api';

import { CLIENT_LISTS_KEY, type ClientBadge } from '../queries';

export function useClientSetsQuery(buyerId: string) {
  const params = { path: { buyerId } };
  return useQuery({
    queryKey: ['clients', buyerId, 'preference-sets'],
    queryFn: async () =>
      (await unwrapResponse(api.GET('/clients/{buyerId}/preference-sets', { params }))).items,
  });
}

export function useClientChangesQuery(buyerId: string) {
  return usePagedQuery({
    queryKey: ['clients', buyerId, 'preference-changes'],
    fetchPage: (cursor) =>
      unwrapResponse(
        api.GET('/clients/{buyerId}/preference-changes', {
          params: { path: { buyerId }, query: { cursor } },
        }),
      ),
  });
}

/** Without `setId`, lists the matches of the client's first set. */
export function useClientMatchesQuery(buyerId: string, setId: string | undefined) {
  return usePagedQuery({
    queryKey: ['clients', buyerId, 'matches', { setId }],
    fetchPage: (cursor) =>
      unwrapResponse(
        api.GET('/clients/{buyerId}/matches', {
          params: { path: { buyerId }, query: { setId, cursor } },
        }),
      ),
  });
}

export function useClientTriageQuery(buyerId: string, state: Schemas['TriageState']) {
  return usePagedQuery({
    queryKey: ['clients', buyerId, 'triage', { state }],
    fetchPage: (cursor) =>
      unwrapResponse(
        api.GET('/clients/{buyerId}/triage', {
          params: { path: { buyerId }, query: { state, cursor } },
        }),
      ),
  });
}

export function useClientActivityQuery(buyerId: string) {
  return usePagedQuery({
    queryKey: ['clients', buyerId, 'activity'],
    fetchPage: (cursor) =>
      unwrapResponse(
        api.GET('/clients/{buyerId}/activity', {
          params: { path: { buyerId }, query: { cursor } },
        }),
      ),
  });
}

/** Not queued offline: a late replay would clear a badge for changes that the agent never saw. */
export function useClearBadgeMutation(buyerId: string) {
  return useApiMutation({
    send: (badge: ClientBadge) =>
      unwrapResponse(
        api.DELETE('/clients/{buyerId}/badges/{badge}', { params: { path: { buyerId, badge } } }),
      ),
    onSuccess: () =>
      void invalidateQueryKeys(CLIENT_LISTS_KEY, ['clients', buyerId], ['notifications']),
  });
}
