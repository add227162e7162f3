import { useQuery } from '@tanstack/react-query';

import {
  api,
  invalidateQueryKeys,
  queryClient,
  unwrapResponse,
  useApiMutation,
  type Schemas,
} from '@/api';

export type LetterSummary = Schemas['LetterSummary'];
export type Letter = Schemas['LetterResponse'];

function getLetterKey(buyerId?: string): string[] {
  return buyerId ? ['clients', buyerId, 'approval-letter'] : ['approval-letter'];
}

function storeLetter(letter: LetterSummary | null, buyerId?: string): void {
  queryClient.setQueryData([...getLetterKey(buyerId), 'summary'], letter);
}

/** The buyer's letter without its image, or with `buyerId` a client's. `data` is null for none. */
export function useApprovalLetterQuery(buyerId?: string) {
  return useQuery({
    queryKey: [...getLetterKey(buyerId), 'summary'],
    queryFn: async () => {
      const response = buyerId
        ? api.GET('/clients/{buyerId}/approval-letter/summary', { params: { path: { buyerId } } })
        : api.GET('/approval-letter/summary');
      return (await unwrapResponse(response)).letter;
    },
  });
}

/** The letter with its image, which stays in memory only while it is on screen. */
export function useLetterImageQuery(letterId: string | undefined, buyerId?: string) {
  return useQuery({
    queryKey: [...getLetterKey(buyerId), { letterId }],
    queryFn: () =>
      unwrapResponse(
        buyerId
          ? api.GET('/clients/{buyerId}/approval-letter', { params: { path: { buyerId } } })
          : api.GET('/approval-letter'),
      ),
    enabled: letterId !== undefined,
    // Another image has another id, so events about the client need not download it again.
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useSaveLetterMutation() {
  return useApiMutation({
    send: ({ imageData, ...details }: Schemas['LetterRequest']) =>
      unwrapResponse(
        imageData
          ? api.PUT('/approval-letter', { body: { imageData, ...details } })
          : api.PATCH('/approval-letter', { body: details }),
      ),
    onSuccess: (letter) => storeLetter(letter),
  });
}

export function useDeleteLetterMutation() {
  return useApiMutation({
    send: (_: void, headers) => unwrapResponse(api.DELETE('/approval-letter', { headers })),
    onSuccess: () => storeLetter(null),
  });
}

export function useReviewLetterMutation({ id: letterId, buyerId }: LetterSummary) {
  return useApiMutation({
    send: (body: Schemas['LetterTransitionRequest'], headers) =>
      unwrapResponse(
        api.POST('/approval-letters/{letterId}/transitions', {
          params: { path: { letterId } },
          body,
          headers,
        }),
      ),
    onSuccess: (letter) => {
      storeLetter(letter, buyerId);
      void invalidateQueryKeys(['clients'], ['notifications']);
    },
    onError: () => void invalidateQueryKeys(getLetterKey(buyerId)),
  });
}
