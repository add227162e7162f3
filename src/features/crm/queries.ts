import { useQuery } from '@tanstack/react-query';

import {
  api,
  invalidateQueryKeys,
  queryClient,
  unwrapResponse,
  useApiMutation,
  usePagedQuery,
  type Schemas,
} from '@/api';

export type CrmConnection = Schemas['CrmConnectionResponse'];
export type CrmDelivery = Schemas['CrmDeliveryResponse'];

const CRM_KEY = ['me', 'crm'];

export function useCrmConnectionQuery({ enabled = true } = {}) {
  return useQuery({
    queryKey: CRM_KEY,
    queryFn: () => unwrapResponse(api.GET('/me/crm')),
    enabled,
  });
}

export function useHasFailedDeliveries(options?: { enabled: boolean }): boolean {
  return Boolean(useCrmConnectionQuery(options).data?.failedDeliveryCount);
}

export function useDeliveriesQuery() {
  return usePagedQuery({
    queryKey: [...CRM_KEY, 'deliveries'],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/me/crm/deliveries', { params: { query: { cursor } } })),
  });
}

export function useSaveConnectionMutation() {
  return useApiMutation({
    send: (body: Schemas['CrmConnectionRequest']) => unwrapResponse(api.PUT('/me/crm', { body })),
    onSuccess: (connection) => queryClient.setQueryData(CRM_KEY, connection),
  });
}

export function useDisconnectMutation() {
  return useApiMutation({
    send: (_: void, headers) => unwrapResponse(api.DELETE('/me/crm', { headers })),
    onSuccess: () => invalidateQueryKeys(CRM_KEY),
  });
}

export function useSendTestMutation() {
  return useApiMutation({ send: () => unwrapResponse(api.POST('/me/crm/test')) });
}

export function useRetryDeliveryMutation() {
  return useApiMutation({
    send: (deliveryId: string, headers) =>
      unwrapResponse(
        api.POST('/me/crm/deliveries/{deliveryId}/retry', {
          params: { path: { deliveryId } },
          headers,
        }),
      ),
    onSettled: () => invalidateQueryKeys(CRM_KEY),
  });
}
