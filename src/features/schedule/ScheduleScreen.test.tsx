import { screen } from '@testing-library/react-native';

import { createPage, renderRoute, stubApi } from '../../../test';
import { createOffer, createShowing, createSlot } from '../../../test/dealFactories';
import { getScheduleHeading, sortOpenShowings } from './schedule';

test('requests come first, then confirmed showings by day', () => {
  const confirmed = [20, 16, 17].map((day) =>
    createShowing({ state: 'confirmed', confirmedSlot: createSlot(day, 10) }),
  );
  const now = new Date(createSlot(16, 8));

  const showings = sortOpenShowings([...confirmed, createShowing({ slots: [createSlot(25, 10)] })]);

  expect(showings.map((showing) => getScheduleHeading(showing, now))).toEqual([
    'Requests',
    'Today',
    'Tomorrow',
    'Fri, Mar 20',
  ]);
});

test('a request on the second page is listed without scrolling', async () => {
  stubApi('get', '/showings', ({ query }) =>
    query.cursor
      ? createPage([createShowing()])
      : createPage([createShowing({ state: 'confirmed' })], 'next'),
  );

  await renderRoute('/schedule', 'agent');

  expect(await screen.findByRole('header', { name: 'Requests' })).toBeOnTheScreen();
});

test('an overlap names the other client and time', async () => {
  const slot = createSlot(16, 10);
  const overlaps = [
    { slot, confirmedSlot: slot, showingId: 'other', buyerId: 'buyer-2', buyerName: 'Sam Ito' },
  ];
  stubApi('get', '/showings', createPage([createShowing({ overlaps })]));

  await renderRoute('/schedule', 'agent');

  expect(await screen.findByText('Overlaps with Sam Ito')).toBeOnTheScreen();
  expect(screen.getByText('Confirmed for Mon, Mar 16 at 10:00 AM')).toBeOnTheScreen();
});

test('the Offers tab lists every client’s open offers, those that wait for the agent first', async () => {
  const states = ['draft', 'sent', 'submitted'] as const;
  stubApi('get', '/offers', createPage(states.map((state) => createOffer({ state }))));

  await renderRoute('/schedule?tab=offers', 'agent');

  await screen.findByRole('tab', { name: 'Offers · 1' });
  expect(screen.getAllByText(/^(Submitted|Sent to seller|Draft)$/)[0]).toHaveTextContent(
    'Submitted',
  );
  expect(screen.getAllByText('Ana Rivera')).toHaveLength(3);
});
