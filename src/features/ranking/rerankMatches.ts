import { t } from '@lingui/core/macro';

import { getModelVersion, scoreNote } from './lifestyleModel';
import {
  compareMatches,
  computeScore,
  MIN_MATCH_SCORE,
  passesFilters,
  type Match,
  type RankingCriteria,
} from './matchScore';

/**
 * Returns the matches that remain under `criteria`, scored and ordered as the server would.
 * Rejects if the runtime fails or the matches were encoded by another model than the bundled one.
 */
export async function rerankMatches(matches: Match[], criteria: RankingCriteria): Promise<Match[]> {
  const candidates = matches.filter(({ property }) => passesFilters(property, criteria));
  if (candidates.length === 0) return [];
  const modelVersion = getModelVersion();
  const otherVersion = candidates.find((match) => match.fitModelVersion !== modelVersion);
  if (otherVersion) {
    throw new Error(`fitModelVersion is ${otherVersion.fitModelVersion}, not ${modelVersion}`);
  }

  const vectors = candidates.map((match) => match.fitVector);
  const { fits, signsByKey } = await scoreNote(
    criteria.lifestyle,
    criteria.removedAttributes,
    vectors,
  );
  return candidates
    .map((match, index) => {
      const explanation = {
        ...match.explanation,
        ...compareMustHaves(match, criteria),
        fit: fits[index] ?? match.explanation.fit,
        // Quotes for newly requested attributes arrive with the server's list.
        lifestyle: match.explanation.lifestyle.filter(
          ({ key, sign }) => signsByKey.get(key) === sign,
        ),
      };
      const reasons = selectValidReasons(match, explanation);
      return { ...match, explanation, reasons, score: computeScore(explanation) };
    })
    .filter((match) => match.score >= MIN_MATCH_SCORE)
    .sort(compareMatches);
}

function compareMustHaves({ property }: Match, { mustHaves }: RankingCriteria) {
  const mustHavesMet = mustHaves.filter((feature) => property.features.includes(feature));
  return {
    mustHavesMet,
    mustHavesMissed: mustHaves.filter((feature) => !property.features.includes(feature)),
    mustHaveShare: mustHaves.length > 0 ? mustHavesMet.length / mustHaves.length : 1,
  };
}

/** Drops the server's reasons that describe something the buyer has stopped asking for. */
function selectValidReasons(match: Match, explanation: Match['explanation']): string[] {
  const cached = match.explanation;
  const hasSameMustHaves =
    String(cached.mustHavesMet) === String(explanation.mustHavesMet) &&
    cached.mustHaveShare === explanation.mustHaveShare;
  const reasons = match.reasons.filter((reason) => {
    const evidence = cached.lifestyle.find(({ label }) => reason.split(':')[0] === label);
    return evidence ? explanation.lifestyle.includes(evidence) : hasSameMustHaves;
  });
  return reasons.length > 0 ? reasons : [t`Fits your updated set`];
}
