import { t } from '@lingui/core/macro';

import { api, invalidateQueryKeys, unwrapResponse } from '@/api';
import { formatStreet } from '@/features/property-card/propertyText';
import { defineWrite } from '@/offline';

import { applyTriageChange, applyViewFirstOrder, type TriageChange } from './triageCache';

export const triageWrite = defineWrite<TriageChange>({
  kind: 'triage.set',
  send({ property, state, setId, rank }, headers) {
    const params = { path: { propertyId: property.id } };
    if (state === null) {
      return unwrapResponse(api.DELETE('/triage/{propertyId}', { params, headers }));
    }
    const body = { state, setId, rank };
    return unwrapResponse(api.PUT('/triage/{propertyId}', { params, body, headers }));
  },
  applyToCache: applyTriageChange,
  getStaleKeys: () => [['triage'], ['preference-sets', 'list']],
  // Home's lists are not refetched after an accepted change, because that could reorder them.
  onRefused: () => void invalidateQueryKeys(['preference-sets']),
  describe({ property }) {
    const street = formatStreet(property);
    return t`Sorting ${street}`;
  },
});

export const reorderWrite = defineWrite<{ propertyIds: string[] }>({
  kind: 'triage.reorder',
  send: (body, headers) => unwrapResponse(api.PUT('/triage-order', { body, headers })),
  applyToCache: ({ propertyIds }) => applyViewFirstOrder(propertyIds),
  getStaleKeys: () => [['triage']],
  describe: () => t`Reordering View first`,
});
