import { memo } from 'react';

import { describeTendency } from '@/features/preferences';
import { PropertyCard } from '@/features/property-card';
import { TriageButtons } from '@/features/triage';

import type { HomeItem } from './queries';

export const HomeCard = memo(function HomeCard({ item, setId }: { item: HomeItem; setId: string }) {
  const match = 'score' in item ? item : undefined;
  const liftedBy = match?.explanation.liftedBy;
  return (
    <PropertyCard
      property={item.property}
      setId={setId}
      score={match?.score}
      reason={match?.reasons[0]}
      learnedNote={liftedBy ? describeTendency(liftedBy) : undefined}
      footer={<TriageButtons property={item.property} state={item.triageState} setId={setId} />}
    />
  );
});
