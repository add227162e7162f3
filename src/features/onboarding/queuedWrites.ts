import { api, unwrapResponse } from '@/api';
import { defineWrite } from '@/offline';

/** The center of the ZIP that the phone is in; the exact position never leaves the phone. */
export const homeLocationWrite = defineWrite<{ homeLat: number; homeLng: number }>({
  kind: 'homeLocation.set',
  send: (body, headers) => unwrapResponse(api.PATCH('/me', { body, headers })),
  ignoresRefusal: true,
});
