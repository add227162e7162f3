import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { GroupedDealList } from '@/features/deals/GroupedDealList';

import { useShowingsQuery } from './queries';
import { ShowingCard } from './ShowingCard';
import { getStartTime, isShowingOpen } from './status';

/** One buyer's showings: the open ones by time, then the rest. */
export function ShowingList({ buyerId, empty }: { buyerId?: string; empty: ReactNode }) {
  const { t } = useLingui();
  const query = useShowingsQuery(buyerId);
  const openShowings = query.items
    .filter(isShowingOpen)
    .sort((first, second) => getStartTime(first) - getStartTime(second));

  return (
    <GroupedDealList
      query={query}
      deals={[...openShowings, ...query.items.filter((showing) => !isShowingOpen(showing))]}
      getHeading={(showing) => (isShowingOpen(showing) ? t`Coming up` : t`Past and closed`)}
      renderDeal={(showing) => <ShowingCard showing={showing} />}
      empty={empty}
    />
  );
}
