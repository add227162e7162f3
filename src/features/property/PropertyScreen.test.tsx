import { act, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { queryClient, type PagedData } from '@/api';
import type { User } from '@/session';

import { createPage, createProblem, device, renderRoute, stubApi } from '../../../test';
import { createPropertyDetail } from '../../../test/propertyDetailFactory';
import type { PropertyDetail, PropertySummary } from './queries';

const LIST_KEY = ['preference-sets', 'set-1', 'properties'];
const photos = ['/photos/1.webp', '/photos/2.webp'];

async function openHome(overrides: Partial<PropertyDetail> = {}, role: User['role'] = 'buyer') {
  const detail = createPropertyDetail(overrides);
  stubApi('get', '/properties/{propertyId}', detail);
  await renderRoute(`/properties/${detail.id}?setId=set-1`, role);
  await screen.findByText(/Listing details|no longer available/);
  return detail;
}

async function openFromCachedList(property: PropertySummary) {
  await renderRoute('/profile');
  queryClient.setQueryData(LIST_KEY, { pages: [createPage([{ property }])], pageParams: [null] });
  act(() => router.push(`/properties/${property.id}`));
}

describe('content', () => {
  test('shows the price, facts, description, nearby places and office', async () => {
    await openHome({
      baths: 2.5,
      nearbyPlaces: [{ kind: 'park', name: 'Oz Park', distanceMi: 0.42 }],
    });

    for (const text of ['$425,000', '2.5', 'Oz Park', '0.4 mi', 'Lakeshore Realty']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByText('A bright home on a quiet street.')).toBeOnTheScreen();
  });

  test('leaves out unknown facts', async () => {
    await openHome({ baths: null, sqft: null, zipMedianPricePerSqft: 300 });

    expect(screen.queryByText(/^(Baths|Sq ft|Price per square foot)$/)).toBeNull();
  });

  test('compares the price per square foot with the median of the ZIP', async () => {
    await openHome({ price: 400_000, sqft: 1600, zipMedianPricePerSqft: 312 });

    expect(screen.getByText('20% below homes for sale in 60614')).toBeOnTheScreen();
  });

  test('names a price cut and its amount', async () => {
    await openHome({
      priceHistory: [
        { occurredOn: '2026-12-01', kind: 'listed', price: 440_000 },
        { occurredOn: '2027-01-02', kind: 'priceChange', price: 425_000 },
      ],
    });

    expect(screen.getByText('Price cut')).toBeOnTheScreen();
    expect(screen.getByText('−$15,000')).toBeOnTheScreen();
  });

  test('a shorter loan raises the monthly estimate', async () => {
    await openHome();
    expect(screen.getByText('Est. $2,891/mo')).toBeOnTheScreen();

    await userEvent.press(screen.getByRole('tab', { name: '15 years' }));

    expect(screen.getByText('Est. $3,704/mo')).toBeOnTheScreen();
  });

  test('a photo opens the gallery at that photo', async () => {
    await openHome({ photos, photoCount: 2 });

    await userEvent.press(screen.getByRole('button', { name: 'Open photo 2 of 2' }));

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test.each<[string, Partial<PropertyDetail>]>([
    ['No photos for this home', { photos: [] }],
    ['Sale pending', { status: 'pending' }],
    ['This home is off the market', { status: 'offMarket' }],
    ['This listing is no longer available', { status: 'hidden' }],
    ['Location not confirmed', { geoVerified: false }],
    ['3 buyers reported this listing', { flaggedInaccurate: true, reportCount: 3 }],
  ])('says "%s" for %j', async (text, overrides) => {
    await openHome(overrides);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a sold home states its sale and offers no showing', async () => {
    await openHome({
      status: 'sold',
      priceHistory: [{ occurredOn: '2027-01-02', kind: 'sold', price: 431_000 }],
    });

    expect(screen.getByText('It sold for $431,000 on Jan 2, 2027.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Request showing' })).toBeNull();
  });

  test('an unknown id is a removed listing', async () => {
    stubApi('get', '/properties/{propertyId}', createProblem(404, 'property_not_found'));

    await renderRoute('/properties/unknown');

    expect(await screen.findByText('This listing is no longer available')).toBeOnTheScreen();
  });

  test('the card’s data shows even when the detail fails to load', async () => {
    stubApi('get', '/properties/{propertyId}', createProblem(500, 'internal_server_error'));

    await openFromCachedList(createPropertyDetail());

    expect(screen.getByRole('header', { name: '12 Elm St' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('a new badge reaches the card in the cached list', async () => {
    const card = createPropertyDetail();
    stubApi('get', '/properties/{propertyId}', { ...card, flaggedInaccurate: true });

    await openFromCachedList(card);
    await screen.findByText('Inaccurate?');

    const list = queryClient.getQueryData<PagedData<{ property: PropertySummary }>>(LIST_KEY);
    expect(list?.pages[0]?.items[0]?.property.flaggedInaccurate).toBe(true);
  });
});

describe('actions', () => {
  test('a buyer’s visit is recorded for the set', async () => {
    const requests = stubApi('post', '/interactions', undefined);

    const { id } = await openHome();

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(requests[0]?.body).toEqual({ propertyId: id, setId: 'set-1', kind: 'open' });
  });

  test.each([
    ['Request showing', '/showings/new'],
    ['Start offer', '/offers/new'],
  ])('"%s" opens %s', async (name, pathname) => {
    await openHome();

    await userEvent.press(screen.getByRole('button', { name }));

    expect(screen).toHavePathname(pathname);
  });

  test('requesting a showing offline says that it needs a connection', async () => {
    await openHome();
    await device.setNetwork('offline');

    await userEvent.press(screen.getByRole('button', { name: 'Request showing' }));

    expect(screen.getByText(/^Needs a connection/)).toBeOnTheScreen();
  });

  test('an agent can only share, and the visit is not recorded', async () => {
    const requests = stubApi('post', '/interactions', undefined);

    await openHome({}, 'agent');

    expect(screen.getByRole('button', { name: 'Share with a client' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Request showing|Report|Dismiss/ })).toBeNull();
    expect(requests).toEqual([]);
  });

  test('an operator sees a hidden listing', async () => {
    await openHome({ status: 'hidden' }, 'operator');

    expect(screen.getByText('This listing is hidden')).toBeOnTheScreen();
  });
});

describe('report', () => {
  // The recorded visit is ahead of the report in the write queue.
  beforeEach(() => {
    stubApi('post', '/interactions', undefined);
  });

  const stubReports = () =>
    stubApi('post', '/properties/{propertyId}/reports', {
      id: 'report-1',
      propertyId: 'property-1',
      reason: 'wrongPrice',
      note: '',
      at: '2027-01-05T15:00:00Z',
    });

  async function sendReport(reason?: string) {
    await userEvent.press(screen.getByRole('button', { name: /Report inaccuracy/ }));
    if (reason) await userEvent.press(screen.getByRole('radio', { name: reason }));
    await userEvent.paste(screen.getByLabelText('Note (optional)'), 'The sign says $500k');
    await userEvent.press(screen.getByRole('button', { name: 'Send report' }));
  }

  test('sends the reason and the note', async () => {
    const requests = stubReports();
    await openHome();

    await sendReport('Wrong price');

    expect(await screen.findByText('Thanks. We’ll look into this listing.')).toBeOnTheScreen();
    expect(requests[0]?.body).toEqual({ reason: 'wrongPrice', note: 'The sign says $500k' });
  });

  test('without a reason, asks for one', async () => {
    await openHome();

    await sendReport();

    expect(await screen.findByText('Choose what is wrong')).toBeOnTheScreen();
  });

  test('when refused, keeps the note', async () => {
    stubApi('post', '/properties/{propertyId}/reports', createProblem(404, 'property_not_found'));
    await openHome();

    await sendReport('Wrong price');

    expect(await screen.findByText('This listing is no longer available.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('The sign says $500k')).toBeOnTheScreen();
  });

  test('made offline, is sent on reconnecting', async () => {
    const requests = stubReports();
    await openHome();
    await device.setNetwork('offline');

    await sendReport('Already sold');
    await screen.findByText(/when you’re back online/);
    await device.setNetwork('online');

    await waitFor(() => expect(requests).toHaveLength(1));
  });
});
