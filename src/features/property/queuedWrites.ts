import { msg, t } from '@lingui/core/macro';

import { api, queryClient, unwrapResponse, type ErrorMessages, type Schemas } from '@/api';
import { defineWrite } from '@/offline';

import { getPropertyKey, type PropertyDetail } from './queries';

export const errorMessages: ErrorMessages = {
  property_not_found: msg`This listing is no longer available.`,
};

interface ReportPayload {
  propertyId: string;
  body: Schemas['ReportRequest'];
}

export const reportProperty = defineWrite({
  kind: 'property.report',
  send: ({ propertyId, body }: ReportPayload, headers) =>
    unwrapResponse(
      api.POST('/properties/{propertyId}/reports', {
        params: { path: { propertyId } },
        body,
        headers,
      }),
    ),
  applyToCache({ propertyId }) {
    queryClient.setQueryData<PropertyDetail>(
      getPropertyKey(propertyId),
      (detail) => detail && { ...detail, reportedByMe: true },
    );
  },
  getStaleKeys: ({ propertyId }) => [getPropertyKey(propertyId)],
  describe: () => t`Reporting a listing`,
  errorMessages,
});

export const recordOpen = defineWrite({
  kind: 'property.open',
  send: (body: { propertyId: string; setId?: string }, headers) =>
    unwrapResponse(api.POST('/interactions', { body: { ...body, kind: 'open' }, headers })),
  ignoresRefusal: true,
});
