import { msg } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';

import {
  api,
  hasErrorCode,
  invalidateQueryKeys,
  queryClient,
  unwrapResponse,
  useApiMutation,
  type ErrorMessages,
  type Schemas,
} from '@/api';
import { STALE_KEYS_BY_EVENT } from '@/realtime/staleKeys';

export type AgentLink = Schemas['AgentLinkResponse'];
export type AgentSummary = Schemas['AgentSummary'];

const LINK_KEY = ['agent-link'];

export const errorMessages: ErrorMessages = {
  agent_code_not_found: msg`No agent has this code. Check it with your agent.`,
  premium_agent_not_found: msg`This agent is no longer available. Please choose another.`,
  already_linked: msg`You already have an agent. Unlink them first.`,
};

function storeLink(link: AgentLink | null): void {
  queryClient.setQueryData(LINK_KEY, link);
  // The socket may be down, and then the event does not arrive.
  void invalidateQueryKeys(...STALE_KEYS_BY_EVENT['link.updated']);
}

async function fetchLink(): Promise<AgentLink | null> {
  try {
    return await unwrapResponse(api.GET('/agent-link'));
  } catch (error) {
    if (hasErrorCode(error, 'agent_link_not_found')) return null;
    throw error;
  }
}

/** `data` is null while the buyer has no agent. */
export function useAgentLinkQuery({ enabled = true } = {}) {
  return useQuery({ queryKey: LINK_KEY, queryFn: fetchLink, enabled });
}

export function usePremiumAgentsQuery(setId: string | undefined) {
  return useQuery({
    queryKey: ['premium-agents', { setId }],
    queryFn: () => unwrapResponse(api.GET('/premium-agents', { params: { query: { setId } } })),
    // Each request rotates the agents, so the cards must not refetch while the buyer reads them.
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useCodeLookupMutation() {
  return useApiMutation({
    send: (agentCode: string) =>
      unwrapResponse(api.POST('/agent-link/code-lookups', { body: { agentCode } })),
  });
}

export function useLinkAgentMutation() {
  return useApiMutation({
    send: (body: Schemas['AgentLinkRequest'], headers) =>
      unwrapResponse(api.PUT('/agent-link', { body, headers })),
    onSuccess: storeLink,
  });
}

/** A mutation, because the buyer must confirm the current effects and never cached ones. */
export function useUnlinkEffectsMutation() {
  return useApiMutation({ send: () => unwrapResponse(api.GET('/agent-link/unlink-effects')) });
}

export function useUnlinkAgentMutation() {
  return useApiMutation({
    send: (_: void, headers) => unwrapResponse(api.DELETE('/agent-link', { headers })),
    onSuccess: () => storeLink(null),
  });
}
