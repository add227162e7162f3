import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient, type Schemas } from '@/api';

import type { Match, RankingCriteria } from './matchScore';
import { rerankMatches } from './rerankMatches';

interface CachedMatches extends InfiniteData<Schemas['MatchPage']> {
  /** Homes that an offline edit removed and another may bring back. The next fetch drops them. */
  excludedItems?: Match[];
}

/** Re-ranks the match list at `queryKey` after an offline edit. On failure the list stays as is. */
export async function rerankCachedMatches(
  queryKey: QueryKey,
  criteria: RankingCriteria,
): Promise<void> {
  const cached = queryClient.getQueryData<CachedMatches>(queryKey);
  if (!cached) return;
  const matches = [...cached.pages.flatMap((page) => page.items), ...(cached.excludedItems ?? [])];
  const items = await rerankMatches(matches, criteria).catch(() => undefined);
  // A list that was fetched, or cleared by a sign-out, while the model ran is more current.
  if (!items || queryClient.getQueryData(queryKey) !== cached) return;
  const remainingIds = new Set(items.map((match) => match.property.id));
  queryClient.setQueryData<CachedMatches>(queryKey, {
    pages: [{ items, nextCursor: null, totalCount: items.length }],
    pageParams: [undefined],
    excludedItems: matches.filter((match) => !remainingIds.has(match.property.id)),
  });
}
