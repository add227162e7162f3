import { msg, t } from '@lingui/core/macro';

import { buildTimelineSteps } from '@/features/deals/timeline';
import type { NextStep, Showing, StatusStyle } from '@/features/deals/types';

import { hasSlotPassed } from './slots';

export const showingStatuses: Record<Showing['state'], StatusStyle> = {
  requested: { label: msg`Requested`, tone: 'accent' },
  confirmed: { label: msg`Confirmed`, tone: 'success' },
  declined: { label: msg`Declined`, tone: 'danger' },
  cancelled: { label: msg`Canceled`, tone: 'neutral' },
  done: { label: msg`Done`, tone: 'neutral' },
};

export function isShowingOpen({ state }: Showing): boolean {
  return state === 'requested' || state === 'confirmed';
}

export function isShowingUpcoming({ state, confirmedSlot }: Showing): boolean {
  return state === 'confirmed' && confirmedSlot !== null && !hasSlotPassed(confirmedSlot);
}

/** The confirmed time, or else the earliest requested one, in milliseconds since the epoch. */
export function getStartTime({ confirmedSlot, slots }: Showing): number {
  return Math.min(...(confirmedSlot ? [confirmedSlot] : slots).map((slot) => Date.parse(slot)));
}

export function getShowingNextStep(showing: Showing, isAgent: boolean): NextStep | null {
  const agentName = showing.agentName ?? t`your agent`;
  if (showing.state === 'requested') {
    if (showing.slots.every(hasSlotPassed)) {
      const text = isAgent
        ? t`These times have passed: decline, so they can suggest new ones`
        : t`These times have passed: cancel, then suggest new ones`;
      return { text, isViewersTurn: true };
    }
    const text = isAgent ? t`Your turn: confirm a time` : t`Waiting for ${agentName} to confirm`;
    return { text, isViewersTurn: isAgent };
  }
  if (showing.state !== 'confirmed' || !showing.confirmedSlot) return null;
  if (hasSlotPassed(showing.confirmedSlot)) {
    const text = isAgent ? t`Your turn: mark it done` : t`Waiting for ${agentName} to mark it done`;
    return { text, isViewersTurn: isAgent };
  }
  return isAgent ? null : { text: t`Meet ${agentName} at the home`, isViewersTurn: false };
}

export function buildShowingSteps(showing: Showing) {
  return buildTimelineSteps(showing, {
    path: ['requested', 'confirmed', 'done'],
    reachedTitles: {
      requested: t`Showing requested`,
      confirmed: t`Time confirmed`,
      done: t`Home toured`,
      declined: t`Request declined`,
      cancelled: t`Showing canceled`,
    },
    upcomingTitles: { confirmed: t`Agent confirms a time`, done: t`Tour the home` },
  });
}
