import { defineAccountValue, useStoredValue } from '@/storage';

import type { PreferenceSet } from './queries';

const activeSetId = defineAccountValue<string>('activeSetId');

export function selectSet(setId: string): void {
  activeSetId.set(setId);
}

/** The set that Home shows: the one last chosen on this phone, or else the first. */
export function useActiveSet(sets: PreferenceSet[] | undefined): PreferenceSet | undefined {
  const setId = useStoredValue(activeSetId);
  return sets?.find((set) => set.id === setId) ?? sets?.[0];
}
