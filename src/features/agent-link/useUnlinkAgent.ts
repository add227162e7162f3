import { plural, t } from '@lingui/core/macro';

import type { Schemas } from '@/api';
import { confirmAction, showErrorToast, showToast } from '@/ui';

import { useUnlinkAgentMutation, useUnlinkEffectsMutation } from './queries';

function describeEffects(effects: Schemas['UnlinkEffects']): string[] {
  const { openShowingCount, openOfferCount, draftOfferCount } = effects;
  return [
    openShowingCount > 0 &&
      plural(openShowingCount, {
        one: '# open showing will be canceled.',
        other: '# open showings will be canceled.',
      }),
    openOfferCount > 0 &&
      plural(openOfferCount, {
        one: '# submitted offer will be withdrawn.',
        other: '# submitted offers will be withdrawn.',
      }),
    effects.resetsLetterVerification && t`Your approval letter will need verifying again.`,
    t`Your conversation ends, and they lose access to your sets, saved homes and letter.`,
    t`Anything already sent to their CRM stays there.`,
    draftOfferCount > 0 &&
      plural(draftOfferCount, {
        one: 'You keep your draft offer.',
        other: 'You keep your # draft offers.',
      }),
  ].filter((line) => line !== false);
}

/** Loads what unlinking would change, asks the buyer to confirm that list, then unlinks. */
export function useUnlinkAgent(agentName: string) {
  const loadEffects = useUnlinkEffectsMutation();
  const deleteLink = useUnlinkAgentMutation();

  async function unlinkAgent() {
    try {
      const isConfirmed = await confirmAction({
        title: t`Unlink ${agentName}?`,
        details: describeEffects(await loadEffects.mutateAsync()),
        confirmLabel: t`Unlink`,
        destructive: true,
      });
      if (!isConfirmed) return;
      await deleteLink.mutateAsync();
      showToast({ message: t`${agentName} is no longer your agent` });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { unlinkAgent, isPending: loadEffects.isPending || deleteLink.isPending };
}
