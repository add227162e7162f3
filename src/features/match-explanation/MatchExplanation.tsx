import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { usePreferenceSetsQuery } from '@/features/preferences';
import { useActiveSet } from '@/features/preferences/activeSet';
import type { PreferenceSet } from '@/features/preferences/queries';
import { ScoreBadge } from '@/features/property-card';
import { Card, Divider, Notice, Section } from '@/ui';

import { EvidenceList } from './EvidenceList';
import { findListedMatch, usePropertyMatch } from './queries';
import { ScoreParts } from './ScoreParts';

const FILTER_LABELS = {
  area: msg`area`,
  price: msg`price range`,
  beds: msg`bedroom minimum`,
  baths: msg`bathroom minimum`,
  type: msg`home types`,
};

function SetMatch({ set, propertyId }: { set: PreferenceSet; propertyId: string }) {
  const { t } = useLingui();
  const match = usePropertyMatch(set.id, propertyId);
  const { name } = set;
  if (!match) return null;

  if (match.failedFilters.length > 0) {
    const filters = match.failedFilters.map((filter) => t(FILTER_LABELS[filter])).join(', ');
    return (
      <Notice
        tone="neutral"
        title={t`Not a match for “${name}”`}
        message={t`This home is outside your ${filters}.`}
      />
    );
  }
  return (
    <Section
      title={match.isMatch ? t`Why it matches` : t`How it compares`}
      subtitle={t`For “${name}”`}
      action={<ScoreBadge score={match.score} />}
    >
      <Card className="gap-4 rounded-xl">
        <EvidenceList explanation={match.explanation} />
        <Divider />
        <ScoreParts explanation={match.explanation} />
      </Card>
    </Section>
  );
}

/** How a home fits the given set, or else a set that it matches, or else the active one. */
export function MatchExplanation({ propertyId, setId }: { propertyId: string; setId?: string }) {
  const sets = usePreferenceSetsQuery().data;
  const activeSet = useActiveSet(sets);
  if (!sets || !activeSet) return null;
  const set =
    sets.find(({ id }) => id === setId) ??
    [activeSet, ...sets].find(({ id }) => findListedMatch(id, propertyId)) ??
    activeSet;
  return <SetMatch set={set} propertyId={propertyId} />;
}
