import type { PropertySummary } from './queries';

/** A pending home still takes showings and backup offers. */
export function isOnMarket({ status }: PropertySummary): boolean {
  return status === 'active' || status === 'pending';
}
