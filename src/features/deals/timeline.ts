import { t } from '@lingui/core/macro';

import { formatDateTime } from '@/lib';
import type { TimelineStep } from '@/ui';

interface TimelineDefinition<State extends string> {
  /** The usual sequence of states. Any other state ends the timeline unsuccessfully. */
  path: readonly State[];
  /** Titles for states that have been reached, and for those that lie ahead. */
  reachedTitles: Record<State, string>;
  upcomingTitles: Partial<Record<State, string>>;
}

interface DealHistory<State> {
  state: State;
  timeline: { state: State; role: string | null; at: string }[];
}

export function buildTimelineSteps<State extends string>(
  deal: DealHistory<State>,
  { path, reachedTitles, upcomingTitles }: TimelineDefinition<State>,
): TimelineStep[] {
  const reachedSteps = deal.timeline.map(({ state, role, at }): TimelineStep => {
    const time = formatDateTime(at);
    return {
      title: reachedTitles[state],
      subtitle: role ? time : t`${time}, when the agent was unlinked`,
      state: path.includes(state) ? 'done' : 'failed',
    };
  });
  const upcomingStates = path.includes(deal.state) ? path.slice(path.indexOf(deal.state) + 1) : [];
  const upcomingSteps = upcomingStates.map((state, index): TimelineStep => ({
    title: upcomingTitles[state] ?? reachedTitles[state],
    state: index === 0 ? 'current' : 'upcoming',
  }));
  return [...reachedSteps, ...upcomingSteps];
}
