import { createAccount, unwrapResponse, type Account } from './accounts';

/** Creates a buyer whose one set covers `zip`, and returns the newest listings there. */
export async function createBuyerWithListings(zip: string, displayName = 'Ana Rivera') {
  const account = await createAccount('buyer', displayName);
  const { id } = await unwrapResponse(
    account.api.POST('/preference-sets', { body: { name: 'Main', purpose: 'home', zips: [zip] } }),
  );
  const { items } = await unwrapResponse(
    account.api.GET('/preference-sets/{id}/properties', { params: { path: { id } } }),
  );
  return { ...account, listings: items.map((item) => item.property) };
}

/** Returns the path of the best match of the buyer's first set that has a price cut. */
export async function findMatchPath({ api }: Account): Promise<string> {
  const [set] = (await unwrapResponse(api.GET('/preference-sets'))).items;
  const { items } = await unwrapResponse(
    api.GET('/preference-sets/{id}/matches', { params: { path: { id: set!.id } } }),
  );
  const match = items.find(({ property }) => property.previousPrice !== null) ?? items[0]!;
  return `/properties/${match.property.id}?setId=${set!.id}`;
}
