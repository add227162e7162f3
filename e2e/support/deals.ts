import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { unwrapResponse, type Account } from './accounts';
import { TIME_ZONE } from './timeZone';

/** A 1x1 white PNG. */
const IMAGE_DATA =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==';

export function getDateAhead(dayCount: number): string {
  return format(addDays(toZonedTime(new Date(), TIME_ZONE), dayCount), 'yyyy-MM-dd');
}

/** Returns a home for sale in the area of the buyer's first set. */
export async function findHome(buyer: Account, index = 0) {
  const sets = await unwrapResponse(buyer.api.GET('/preference-sets'));
  const { items } = await unwrapResponse(
    buyer.api.GET('/preference-sets/{id}/matches', {
      params: { path: { id: sets.items[0]!.id } },
    }),
  );
  return items[index]!.property;
}

export async function uploadLetter(buyer: Account) {
  const details = { lender: 'Lakeshore Bank', amount: 500_000, expiresOn: getDateAhead(60) };
  await buyer.api.PUT('/approval-letter', { body: { imageData: IMAGE_DATA, ...details } });
}

export async function startOffer(buyer: Account, price = 480_000) {
  const terms = { price, earnest: 5_000, closingDate: getDateAhead(45) };
  const body = { propertyId: (await findHome(buyer)).id, financing: 'cash', ...terms } as const;
  return unwrapResponse(buyer.api.POST('/offers', { body }));
}

/** A CRM on loopback that cannot be reached: it drops each connection without an answer. */
export async function startUnreachableCrm(): Promise<{ url: string; server: Server }> {
  const server = createServer((request) => request.socket.destroy());
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  server.unref();
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/hooks`, server };
}
