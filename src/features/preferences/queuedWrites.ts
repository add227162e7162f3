import { msg, t } from '@lingui/core/macro';

import {
  api,
  invalidateQueryKeys,
  queryClient,
  unwrapResponse,
  type ErrorMessages,
  type Schemas,
} from '@/api';
import { NOTIFICATIONS_KEY } from '@/features/notifications/queries';
import { defineWrite } from '@/offline';

import { MAX_SET_COUNT, setKeys, type PreferenceSet } from './queries';

export const setLimitMessage = msg`You can keep up to ${MAX_SET_COUNT} sets. Delete one to make room for another.`;

export const errorMessages: ErrorMessages = {
  preference_set_limit: setLimitMessage,
  unknown_zip: msg`One of these isn’t a ZIP code we know.`,
};

interface SetSave {
  /** The set as the list shows it until the server answers. */
  set: PreferenceSet;
  isNew: boolean;
}

function updateSets(updateList: (sets: PreferenceSet[]) => PreferenceSet[]): void {
  queryClient.setQueryData<PreferenceSet[]>(setKeys.list, (sets) => sets && updateList(sets));
}

function storeSet(set: PreferenceSet): void {
  updateSets((sets) =>
    sets.some(({ id }) => id === set.id)
      ? sets.map((other) => (other.id === set.id ? set : other))
      : [...sets, set],
  );
}

export const saveSetWrite = defineWrite<SetSave, Schemas['PreferenceSetResponse']>({
  kind: 'preferenceSet.save',
  send: ({ set, isNew }, headers) =>
    unwrapResponse(
      isNew
        ? api.POST('/preference-sets', { body: set, headers })
        : api.PUT('/preference-sets/{id}', {
            params: { path: { id: set.id } },
            body: set,
            headers,
          }),
    ),
  applyToCache({ set }) {
    storeSet(set);
    // They were computed from the criteria before this edit.
    queryClient.setQueryData<Schemas['Discoveries']>(
      setKeys.getDiscoveries(set.id),
      (discoveries) => discoveries && { worthALook: [], suggestions: [] },
    );
  },
  onSent(set) {
    storeSet(set);
    // The cached lists belong to the earlier version, so they are not shown while refetching.
    void queryClient.resetQueries({ queryKey: setKeys.getSet(set.id) });
  },
  onRefused: ({ set }) => void invalidateQueryKeys(setKeys.getDiscoveries(set.id)),
  getStaleKeys: () => [setKeys.list],
  describe: ({ set: { name } }) => t`Saving “${name}”`,
  errorMessages,
});

export const deleteSetWrite = defineWrite<Pick<PreferenceSet, 'id' | 'name'>>({
  kind: 'preferenceSet.delete',
  send: ({ id }, headers) =>
    unwrapResponse(api.DELETE('/preference-sets/{id}', { params: { path: { id } }, headers })),
  applyToCache: ({ id }) => updateSets((sets) => sets.filter((set) => set.id !== id)),
  onSent: (_result, { id }) => queryClient.removeQueries({ queryKey: setKeys.getSet(id) }),
  getStaleKeys: () => [setKeys.list, NOTIFICATIONS_KEY],
  describe: ({ name }) => t`Deleting “${name}”`,
});
