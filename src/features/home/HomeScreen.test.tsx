import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { useSession } from '@/session';

import {
  createProblem,
  createProperty,
  device,
  emitSocketEvent,
  renderRoute,
  stubApi,
} from '../../../test';
import { pressButton } from '../../../test/forms';
import {
  createCountedPage,
  createExplanation,
  createMatch,
  createPreferenceSet,
  stubHomeScreen,
} from '../../../test/matchFactories';
import { listTexts } from '../../../test/texts';

const set = createPreferenceSet();
const matches = [
  createMatch('1 Oak St', { score: 94, reasons: ['Private pool: “a heated pool”'] }),
  createMatch('2 Elm St'),
  createMatch('3 Ash St'),
];

async function renderHome(sets = [set], items = matches) {
  const requests = stubHomeScreen(sets, items);
  await renderRoute('/home');
  await waitFor(() => expect(requests.areaRequests).toHaveLength(sets.length));
  return requests;
}

async function pressCardButton(name: string, cardIndex: number) {
  await userEvent.press((await screen.findAllByRole('button', { name }))[cardIndex]!);
}

test('a match shows its score and reason', async () => {
  await renderHome();

  expect(await screen.findByText('94% match')).toBeOnTheScreen();
  expect(screen.getByText('Private pool: “a heated pool”')).toBeOnTheScreen();
});

test('All shows the homes without scores, and without a new request', async () => {
  const { areaRequests } = await renderHome();

  await userEvent.press(screen.getByRole('tab', { name: 'All' }));

  expect(screen.getByText('3 homes')).toBeOnTheScreen();
  expect(screen.queryByText(/% match/)).toBeNull();
  expect(areaRequests).toHaveLength(1);
});

test('switching set sends no new request', async () => {
  const { matchRequests } = await renderHome([set, createPreferenceSet({ name: 'Cabin' })]);

  await pressButton(/Switch set/);
  await userEvent.press(screen.getByRole('radio', { name: /Cabin/ }));

  expect(screen.getByRole('button', { name: 'Cabin. Switch set' })).toBeOnTheScreen();
  expect(matchRequests).toHaveLength(2);
});

test('a dismissed home leaves Matched at once, also offline', async () => {
  await renderHome();
  await device.setNetwork('offline');

  await pressCardButton('Dismiss', 0);

  await waitFor(() => expect(screen.queryByText(/1 Oak St/)).toBeNull());
});

test('undo returns a dismissed home to its position', async () => {
  await renderHome();
  await device.setNetwork('offline');
  await pressCardButton('Dismiss', 1);
  await screen.findByText('2 matches');

  await pressButton('Undo');

  await screen.findByText('3 matches');
  expect(listTexts(/St, Chicago/)).toEqual([
    '1 Oak St, Chicago',
    '2 Elm St, Chicago',
    '3 Ash St, Chicago',
  ]);
});

test('a refused triage does not stay on the card', async () => {
  stubApi('put', '/triage/{propertyId}', createProblem(404, 'property_not_found'));
  await renderHome();

  await pressCardButton('Dismiss', 0);

  expect(await screen.findByText('Sorting 1 Oak St', { exact: false })).toBeOnTheScreen();
  expect(await screen.findByText('3 matches')).toBeOnTheScreen();
});

test('unknown facts are left out and half baths are kept', async () => {
  const property = createProperty({ beds: null, baths: 2.5, sqft: null });
  await renderHome([set], [createMatch('', { property })]);

  expect(await screen.findByText('2.5 baths')).toBeOnTheScreen();
  expect(screen.queryByText(/beds|sq ft/)).toBeNull();
});

test('a reported home carries the badge', async () => {
  await renderHome(
    [set],
    [createMatch('', { property: createProperty({ flaggedInaccurate: true }) })],
  );

  expect(await screen.findByText('Inaccurate?')).toBeOnTheScreen();
});

test('a match that learning lifted says why', async () => {
  const liftedBy = {
    direction: 'saves',
    feature: 'porch',
    priceMin: null,
    priceMax: null,
  } as const;
  await renderHome(
    [set],
    [createMatch('1 Oak St', { explanation: createExplanation({ liftedBy }) })],
  );

  expect(await screen.findByText('You tend to save homes with a porch')).toBeOnTheScreen();
});

test.each([
  ['Matched', 'No matches yet — we’ll notify you'],
  ['All', 'No listings in this area'],
])('an empty %s list says so', async (mode, title) => {
  await renderHome([set], []);

  await userEvent.press(screen.getByRole('tab', { name: mode }));

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('new matches wait for a tap before the list changes', async () => {
  await renderHome();
  stubApi('get', '/preference-sets/{id}/matches', createCountedPage([createMatch('9 New St')]));

  await emitSocketEvent('notification.new', { id: '1', kind: 'newMatch', refId: set.id });
  expect(screen.queryByText(/9 New St/)).toBeNull();
  await pressButton('New matches');

  expect(await screen.findByText(/9 New St/)).toBeOnTheScreen();
});

test('new matches that arrive while All is shown are offered in Matched', async () => {
  await renderHome();
  await userEvent.press(screen.getByRole('tab', { name: 'All' }));

  await emitSocketEvent('notification.new', { id: '1', kind: 'newMatch', refId: set.id });
  await userEvent.press(screen.getByRole('tab', { name: 'Matched' }));

  expect(screen.getByRole('button', { name: 'New matches' })).toBeOnTheScreen();
});

test('opening a match alert while All is shown switches to Matched', async () => {
  await renderHome();
  await userEvent.press(screen.getByRole('tab', { name: 'All' }));

  await device.tapPush({
    id: '1',
    userId: useSession.getState().user?.id,
    kind: 'newMatch',
    refId: set.id,
  });

  expect(screen.getByRole('tab', { name: 'Matched' })).toBeSelected();
});

test('showing matches loads no model', async () => {
  await renderHome();

  await screen.findByText('94% match');

  expect(device.loadModel).not.toHaveBeenCalled();
});

test('the set picker marks another set that has new matches', async () => {
  const cabin = createPreferenceSet({ name: 'Cabin' });
  await renderHome([set, cabin]);

  await emitSocketEvent('notification.new', { id: '1', kind: 'newMatch', refId: cabin.id });
  await pressButton(/Another set has new matches/);

  expect(screen.getByRole('radio', { name: /^Cabin.*New matches$/ })).toBeOnTheScreen();
});

test('a set with more matches than it keeps says that these are the top ones', async () => {
  stubHomeScreen([set]);
  stubApi('get', '/preference-sets/{id}/matches', {
    ...createCountedPage(matches),
    totalCount: 100,
  });

  await renderRoute('/home');

  expect(await screen.findByText('Top 100 matches')).toBeOnTheScreen();
});
