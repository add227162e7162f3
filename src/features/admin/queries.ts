import { msg } from '@lingui/core/macro';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  api,
  invalidateQueryKeys,
  unwrapResponse,
  useApiMutation,
  usePagedQuery,
  type ErrorMessages,
  type Schemas,
} from '@/api';
import { showErrorToast } from '@/ui';

export type AdminAgent = Schemas['AdminAgent'];

export const MAX_NOTE_LENGTH = 300;

export const errorMessages: ErrorMessages = {
  license_changed: msg`This agent just changed their license. Check the new one.`,
};

/** The action stays pending until the lists show its result. */
function refreshAdminLists() {
  return invalidateQueryKeys(['admin']);
}

export function showActionError(error: Error): void {
  showErrorToast(error, errorMessages);
}

export function useQueueCountsQuery(enabled = true) {
  return useQuery({
    queryKey: ['admin', 'queue-counts'],
    queryFn: () => unwrapResponse(api.GET('/admin/queue-counts')),
    enabled,
  });
}

export function useHasAdminWork(enabled = true): boolean {
  return Object.values(useQueueCountsQuery(enabled).data ?? {}).some((count) => count > 0);
}

export function useAgentsQuery(status: Schemas['AgentStatus'], search: string) {
  return usePagedQuery({
    queryKey: ['admin', 'agents', { status, search }],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/admin/agents', { params: { query: { status, search, cursor } } })),
    placeholderData: keepPreviousData,
    meta: { persist: search === '' },
  });
}

export function useListingQueueQuery(hidden: boolean) {
  return usePagedQuery({
    queryKey: ['admin', 'reports', { hidden }],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/admin/reports', { params: { query: { hidden, cursor } } })),
  });
}

export function useConductReportsQuery() {
  return usePagedQuery({
    queryKey: ['admin', 'conduct-reports'],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/admin/conduct-reports', { params: { query: { cursor } } })),
    // Reports quote private messages.
    meta: { persist: false },
  });
}

export function useActionLogQuery() {
  return usePagedQuery({
    queryKey: ['admin', 'actions'],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/admin/actions', { params: { query: { cursor } } })),
  });
}

export function useUpdateAgentMutation({ userId, submittedAt }: AdminAgent) {
  return useApiMutation({
    send: (changes: Schemas['AdminAgentUpdate'], headers) =>
      unwrapResponse(
        api.PATCH('/admin/agents/{userId}', {
          params: { path: { userId } },
          body: { ...changes, submittedAt },
          headers,
        }),
      ),
    onSettled: refreshAdminLists,
  });
}

export function useModerateListingMutation(id: string) {
  return useApiMutation({
    send: (action: Schemas['ModerationAction'], headers) =>
      unwrapResponse(
        api.POST('/admin/properties/{id}/moderation', {
          params: { path: { id } },
          body: { action },
          headers,
        }),
      ),
    onSettled: () => invalidateQueryKeys(['admin'], ['properties', id]),
  });
}

export function useResolveReportMutation(id: string) {
  return useApiMutation({
    send: (note: string, headers) =>
      unwrapResponse(
        api.POST('/admin/conduct-reports/{id}/resolution', {
          params: { path: { id } },
          body: { note },
          headers,
        }),
      ),
    onSettled: refreshAdminLists,
  });
}
