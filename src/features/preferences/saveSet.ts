import { randomUUID } from 'expo-crypto';

import { rerankCachedMatches } from '@/features/ranking';

import { selectSet } from './activeSet';
import { setKeys, type PreferenceSet, type SetValues } from './queries';
import { saveSetWrite } from './queuedWrites';

/** Resolves once the server has the set or it is queued; rejects if the server refuses it. */
export async function createSet(values: SetValues, buyerId: string): Promise<void> {
  const updatedAt = new Date().toISOString();
  const set = { ...values, id: randomUUID(), buyerId, version: 1, updatedAt, matchCount: 0 };
  await saveSetWrite.submit({ set, isNew: true });
  selectSet(set.id);
}

/** As `createSet`. Without a connection, the phone ranks the cached matches itself. */
export async function updateSet(set: PreferenceSet, values: Partial<SetValues>): Promise<void> {
  const editedSet = { ...set, ...values };
  const outcome = await saveSetWrite.submit({ set: editedSet, isNew: false });
  selectSet(set.id);
  if (outcome.status === 'queued') await rerankCachedMatches(setKeys.getMatches(set.id), editedSet);
}
