import { useLingui } from '@lingui/react/macro';

import type { Schemas } from '@/api';
import { appendCount } from '@/features/deals/counts';
import { PillTabs } from '@/ui';

import { BADGE_ORDER, badgeAppearances } from './labels';
import type { ClientBadge } from './queries';

export type BadgeFilter = ClientBadge | 'all';

interface BadgeFiltersProps {
  counts?: Schemas['BadgeCounts'];
  value: BadgeFilter;
  onChange: (filter: BadgeFilter) => void;
}

export function BadgeFilters({ counts, value, onChange }: BadgeFiltersProps) {
  const { t } = useLingui();
  const options = BADGE_ORDER.filter((badge) => counts?.[badge] || badge === value).map(
    (badge) => ({
      value: badge,
      label: appendCount(t(badgeAppearances[badge].label), counts?.[badge]),
    }),
  );
  if (options.length === 0) return null;

  return (
    <PillTabs<BadgeFilter>
      options={[{ value: 'all', label: t`All` }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
