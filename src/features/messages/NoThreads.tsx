import { useLingui } from '@lingui/react/macro';

import { useAgentLinkQuery } from '@/features/agent-link/queries';
import { useCurrentUser } from '@/session';
import { EmptyState, navigateToTab } from '@/ui';

interface NoThreadsProps {
  search: string;
  onLinkAgent: () => void;
}

export function NoThreads({ search, onLinkAgent }: NoThreadsProps) {
  const { t } = useLingui();
  const isBuyer = useCurrentUser().role === 'buyer';
  const isPaused = useAgentLinkQuery({ enabled: isBuyer }).data?.isPaused;

  if (search) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t`No client by that name`}
        message={t`Check the spelling, or try part of the name.`}
      />
    );
  }
  if (!isBuyer) {
    return (
      <EmptyState
        icon="chatbubbles-outline"
        title={t`No conversations yet`}
        message={t`When a buyer links to you with your agent code, you can message them here.`}
        action={{ label: t`Share your agent code`, onPress: () => navigateToTab('/settings') }}
      />
    );
  }
  if (isPaused) {
    return (
      <EmptyState
        icon="pause"
        tone="warning"
        title={t`Messages are paused`}
        message={t`We’re reviewing your agent’s license. Your conversation returns once it’s approved.`}
      />
    );
  }
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t`Talk homes with an agent`}
      message={t`Link an agent to share homes, ask questions and plan showings in one place.`}
      action={{ label: t`Link an agent`, onPress: onLinkAgent }}
    />
  );
}
