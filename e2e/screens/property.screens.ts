import type { Schemas } from '@/api';

import { declareScreen, signInSample } from '../support';
import { findMatchPath } from '../support/listings';

const dataRoutes = /^\/properties\//;
const path = async () => findMatchPath(await signInSample('buyer'));

/** Shows a sample home with other values, as the "empty" state. */
function declareVariant(name: string, changes: Partial<Schemas['PropertyDetail']>) {
  const rewriteEmpty = (detail: Schemas['PropertyDetail']) => ({ ...detail, ...changes });
  declareScreen({ name, account: 'buyer', path, dataRoutes, states: ['empty'], rewriteEmpty });
}

declareScreen({
  name: 'property',
  account: 'buyer',
  path,
  dataRoutes,
  rewriteEmpty: (detail) => ({
    ...detail,
    ...{ photos: [], photoCount: 0, description: '', features: [], nearbyPlaces: [] },
    ...{ baths: null, sqft: null, lat: null, lng: null, geoVerified: false },
  }),
});

declareVariant('property-sold', { status: 'sold', previousPrice: null });
declareVariant('property-flagged', { flaggedInaccurate: true, reportCount: 3 });
declareVariant('property-hidden', { status: 'hidden' });

declareScreen({ name: 'property-agent', account: 'agent', path, states: ['loaded'] });

declareScreen({
  name: 'property-prices',
  account: 'buyer',
  path,
  states: ['loaded'],
  interact: (page) =>
    page
      .getByRole('heading', { name: 'Price history' })
      .evaluate((heading) => heading.scrollIntoView({ block: 'center' })),
});

declareScreen({
  name: 'property-gallery',
  account: 'buyer',
  path,
  states: ['loaded'],
  interact: (page) => page.getByRole('button', { name: /^Open photo 1 / }).click(),
});

declareScreen({
  name: 'property-report',
  account: 'buyer',
  path,
  states: ['loaded'],
  async interact(page) {
    await page.getByRole('button', { name: /Report inaccuracy/ }).click();
    await page.getByRole('radio', { name: 'Wrong price' }).click();
  },
});
