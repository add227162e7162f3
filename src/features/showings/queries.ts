import { api, unwrapResponse, useApiMutation, usePagedQuery, type Schemas } from '@/api';
import { reportFailedTransition, storeDeal, useDealQuery } from '@/features/deals/cache';
import type { Showing } from '@/features/deals/types';
import { useOpenDealsQuery } from '@/features/deals/useOpenDealsQuery';

/** The buyer's own showings, or with `buyerId` those of an agent's client. */
export function useShowingsQuery(buyerId?: string) {
  return usePagedQuery({
    queryKey: buyerId ? ['clients', buyerId, 'showings'] : ['showings', {}],
    fetchPage: (cursor) =>
      unwrapResponse(
        buyerId
          ? api.GET('/clients/{buyerId}/showings', {
              params: { path: { buyerId }, query: { cursor } },
            })
          : api.GET('/showings', { params: { query: { cursor } } }),
      ),
  });
}

export function useOpenShowingsQuery({ enabled = true } = {}) {
  return useOpenDealsQuery({
    collection: 'showings',
    fetchPage: (query) => unwrapResponse(api.GET('/showings', { params: { query } })),
    enabled,
  });
}

export function useShowingQuery(showingId: string) {
  return useDealQuery('showings', showingId, () =>
    unwrapResponse(api.GET('/showings/{showingId}', { params: { path: { showingId } } })),
  );
}

export function useRequestShowingMutation() {
  return useApiMutation({
    send: (body: Schemas['ShowingRequest'], headers) =>
      unwrapResponse(api.POST('/showings', { body, headers })),
    onSuccess: (showing) => storeDeal('showings', showing),
  });
}

export function useShowingTransitionMutation(showing: Showing) {
  return useApiMutation({
    send: (transition: Schemas['ShowingTransitionRequest'], headers) =>
      unwrapResponse(
        api.POST('/showings/{showingId}/transitions', {
          params: { path: { showingId: showing.id } },
          body: { ...transition, expectedState: showing.state },
          headers,
        }),
      ),
    onSuccess: (result) => storeDeal('showings', result),
    onError: (error) => reportFailedTransition('showings', error),
  });
}
