import { useLingui } from '@lingui/react/macro';

import type { ReasonRequest } from '@/features/reason-sheet/ReasonSheet';
import { showToast } from '@/ui';

import {
  errorMessages,
  MAX_NOTE_LENGTH,
  showActionError,
  useUpdateAgentMutation,
  type AdminAgent,
} from './queries';

export function useReviewActions(
  agent: AdminAgent,
  onRequestReason: (request: ReasonRequest) => void,
) {
  const { t } = useLingui();
  const { mutateAsync, isPending, variables } = useUpdateAgentMutation(agent);
  const name = agent.displayName;

  function approveAgent() {
    mutateAsync({ status: 'approved' }).then(
      () => showToast({ message: t`${name} is approved` }),
      showActionError,
    );
  }

  function rejectAgent() {
    const isApproved = agent.status === 'approved';
    onRequestReason({
      title: isApproved ? t`Revoke ${name}’s approval?` : t`Reject ${name}?`,
      subtitle: isApproved
        ? t`They lose access to their clients at once, and see your reason.`
        : t`They see your reason, and can correct their details and resubmit.`,
      label: t`Reason`,
      submitLabel: isApproved ? t`Revoke approval` : t`Reject agent`,
      destructive: true,
      maxLength: MAX_NOTE_LENGTH,
      errorMessages,
      suggestions: [
        { label: t`Not found`, text: t`We couldn’t find this number in the state’s registry.` },
        { label: t`Expired`, text: t`The state’s registry shows this license as expired.` },
        { label: t`Name differs`, text: t`The name on this license differs from your account’s.` },
      ],
      submit: async (rejectReason) => {
        await mutateAsync({ status: 'rejected', rejectReason });
        showToast({ message: t`${name} has been told` });
      },
    });
  }

  function setPremium(premium: boolean) {
    mutateAsync({ premium }).catch(showActionError);
  }

  return { approveAgent, rejectAgent, setPremium, pendingChanges: isPending ? variables : {} };
}
