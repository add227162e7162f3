import { t } from '@lingui/core/macro';
import { router, type Href } from 'expo-router';

import { ApiError } from '@/api';
import { formatPrice } from '@/lib';
import { confirmAction } from '@/ui';

interface Prerequisite {
  title: string;
  message: string;
  confirmLabel: string;
  href: Href;
}

const AGENT_HREF = '/agent-link?returnTo=back';
export const LETTER_HREF = '/approval-letter?returnTo=back';

function describePrerequisite({ code, parameters }: ApiError): Prerequisite | undefined {
  const letterUpdate = { confirmLabel: t`Update letter`, href: LETTER_HREF } as const;
  switch (code) {
    case 'agent_required':
      return {
        title: t`Link an agent`,
        message: t`Showings and offers go through your agent. Link one, and you’ll come right back here.`,
        confirmLabel: t`Find an agent`,
        href: AGENT_HREF,
      };
    case 'letter_required':
      return {
        title: t`Add an approval letter`,
        message: t`A financed offer needs your lender’s letter. Your draft is saved, and you’ll come right back to it.`,
        confirmLabel: t`Add letter`,
        href: LETTER_HREF,
      };
    case 'letter_expired':
      return {
        title: t`Your approval letter has expired`,
        message: t`Ask your lender for a current one. Your draft is saved.`,
        ...letterUpdate,
      };
    case 'letter_rejected':
      return {
        title: t`Your approval letter was rejected`,
        message: t`Fix it or add a new one, then submit again. Your draft is saved.`,
        ...letterUpdate,
      };
    case 'letter_amount_too_low': {
      const amount = formatPrice(Number(parameters.amount));
      return {
        title: t`Your letter doesn’t cover this price`,
        message: t`It approves ${amount}. Lower your offer or add a letter for more. Your draft is saved.`,
        ...letterUpdate,
      };
    }
    default:
      return undefined;
  }
}

/**
 * If `error` names something that the buyer lacks, offers to open its screen on top of the form,
 * which keeps its values. Returns false for any other error.
 */
export function promptForPrerequisite(error: unknown): boolean {
  const prerequisite = error instanceof ApiError ? describePrerequisite(error) : undefined;
  if (!prerequisite) return false;
  const { href, ...dialog } = prerequisite;
  void confirmAction({ ...dialog, cancelLabel: t`Not now` }).then(
    (isConfirmed) => isConfirmed && router.push(href),
  );
  return true;
}
