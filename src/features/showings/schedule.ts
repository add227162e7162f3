import { t } from '@lingui/core/macro';
import { addDays } from 'date-fns/addDays';

import type { Showing } from '@/features/deals/types';
import { formatDay, formatIsoDate } from '@/lib';

import { getStartTime } from './status';

export function getScheduleHeading(showing: Showing, now = new Date()): string {
  if (!showing.confirmedSlot) return t`Requests`;
  const { timeZone } = showing.property;
  const day = formatIsoDate(showing.confirmedSlot, timeZone);
  const today = formatIsoDate(now, timeZone);
  if (day < today) return t`Earlier`;
  if (day === today) return t`Today`;
  return day === formatIsoDate(addDays(now, 1), timeZone) ? t`Tomorrow` : formatDay(day);
}

/** Requests come before confirmed showings, and each group is ordered by time. */
export function sortOpenShowings(showings: readonly Showing[]): Showing[] {
  return [...showings].sort(
    (first, second) =>
      Number(first.state === 'confirmed') - Number(second.state === 'confirmed') ||
      getStartTime(first) - getStartTime(second),
  );
}
