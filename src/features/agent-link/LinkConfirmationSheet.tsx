import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { getErrorMessage, type Schemas } from '@/api';
import { Button, Divider, Notice, Sheet, showToast } from '@/ui';

import { AgentIdentity } from './AgentIdentity';
import { errorMessages, useLinkAgentMutation, type AgentSummary } from './queries';
import { SharedDataList } from './SharedDataList';

export interface LinkCandidate {
  agent: AgentSummary;
  request: Schemas['AgentLinkRequest'];
}

interface LinkConfirmationSheetProps {
  candidate: LinkCandidate;
  /** Called once the sheet has left the screen. */
  onClosed: (isLinked: boolean) => void;
}

export function LinkConfirmationSheet({ candidate, onClosed }: LinkConfirmationSheetProps) {
  const { t } = useLingui();
  const [isVisible, setIsVisible] = useState(true);
  const linkAgent = useLinkAgentMutation();
  const agentName = candidate.agent.displayName;

  function confirmLink() {
    linkAgent.mutate(candidate.request, {
      onSuccess: () => {
        setIsVisible(false);
        showToast({ message: t`${agentName} is now your agent` });
      },
    });
  }

  return (
    <Sheet
      visible={isVisible}
      title={t`Work with this agent?`}
      subtitle={t`You can unlink at any time.`}
      onClose={() => setIsVisible(false)}
      onClosed={() => onClosed(linkAgent.isSuccess)}
      footer={
        <>
          {linkAgent.error && (
            <Notice tone="danger" message={getErrorMessage(linkAgent.error, errorMessages)} />
          )}
          <Button label={t`Link and share`} loading={linkAgent.isPending} onPress={confirmLink} />
        </>
      }
    >
      <AgentIdentity agent={candidate.agent} />
      <Divider className="my-1" />
      <SharedDataList title={t`They will see`} />
    </Sheet>
  );
}
