import { useQuery } from '@tanstack/react-query';

import {
  api,
  hasErrorCode,
  queryClient,
  unwrapResponse,
  useApiMutation,
  type Schemas,
} from '@/api';

export type AgentProfile = Schemas['AgentProfileResponse'];

const PROFILE_KEY = ['me', 'agent-profile'];

async function fetchAgentProfile(): Promise<AgentProfile | null> {
  try {
    return await unwrapResponse(api.GET('/me/agent-profile'));
  } catch (error) {
    if (hasErrorCode(error, 'agent_profile_not_found')) return null;
    throw error;
  }
}

/** `data` is null until the agent has sent their license. */
export function useAgentProfileQuery({ enabled = true } = {}) {
  return useQuery({ queryKey: PROFILE_KEY, queryFn: fetchAgentProfile, enabled });
}

export function useSaveAgentProfileMutation() {
  return useApiMutation({
    send: (body: Schemas['AgentProfileRequest'], headers) =>
      unwrapResponse(api.PUT('/me/agent-profile', { body, headers })),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_KEY, profile),
  });
}
