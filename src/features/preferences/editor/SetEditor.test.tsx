import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api';

import { createProblem, device, renderRoute, stubApi } from '../../../../test';
import { fillFields, pressButton } from '../../../../test/forms';
import { createPreferenceSet, stubHomeScreen } from '../../../../test/matchFactories';

const SAVE_LABEL = 'Save and see matches';
const set = createPreferenceSet();

function stubPreview(overrides: Partial<Schemas['Preview']> = {}) {
  const preview = { areaCount: 40, fitCount: 12, attributes: [], hasIgnoredText: false };
  stubApi('post', '/preference-previews', { ...preview, ...overrides });
}

async function renderEditor(url = `/sets/${set.id}`) {
  stubHomeScreen([set]);
  const requests = stubApi('put', '/preference-sets/{id}', ({ body }) => body);
  await renderRoute(url);
  await screen.findByRole('button', { name: SAVE_LABEL });
  return requests;
}

beforeEach(() => stubPreview());

test('the footer counts the homes that fit', async () => {
  await renderEditor();

  expect(await screen.findByText('12 homes fit right now')).toBeOnTheScreen();
});

test.each(['$475k', '475,000', '475000'])('the price %s is saved as 475000', async (price) => {
  const requests = await renderEditor();

  await fillFields({ 'Max price': price });
  await pressButton(SAVE_LABEL);

  await waitFor(() => expect(requests[0]?.body.priceMax).toBe(475_000));
});

test.each([
  [{ 'Min price': '500k' }, 'Must be above the minimum'],
  [{ 'Max price': 'cheap' }, 'Enter a price like $450,000'],
  [{ Name: '  ' }, 'Give this set a name'],
])('%j is refused at its field', async (fields, message) => {
  const requests = await renderEditor();

  await fillFields(fields);
  await pressButton(SAVE_LABEL);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a set without an area is refused', async () => {
  await renderEditor();

  await pressButton('Remove 60614');
  await pressButton(SAVE_LABEL);

  expect(await screen.findByText('Add a city or ZIP code')).toBeOnTheScreen();
});

test('a place that was typed but not chosen stops the save', async () => {
  const requests = await renderEditor();

  await fillFields({ 'Add another city or ZIP': '60647' });
  await pressButton(SAVE_LABEL);

  expect(await screen.findByText(/^Choose a place from the list/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a set without a name is named after its first place', async () => {
  await renderEditor('/sets/new');

  await fillFields({ 'City or ZIP code': 'Evanston IL' });
  await pressButton(/^Evanston, IL/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evanston, IL');
});

test('a refusal by the server keeps what was typed', async () => {
  stubApi('post', '/preference-sets', createProblem(409, 'preference_set_limit'));
  await renderEditor('/sets/new?zips=60614');

  await fillFields({ Name: 'Lake house' });
  await pressButton(SAVE_LABEL);

  expect(await screen.findByText(/You can keep up to 10 sets/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Lake house')).toBeOnTheScreen();
});

test('a removed attribute is saved with the set', async () => {
  stubPreview({ attributes: [{ key: 'new_key', label: 'Sauna', sign: 1, strength: 'normal' }] });
  const requests = await renderEditor();

  await pressButton('Remove Sauna');
  await pressButton(SAVE_LABEL);

  await waitFor(() => expect(requests[0]?.body.removedAttributes).toEqual(['new_key']));
});

test('a checked must-have is saved with the set', async () => {
  const requests = await renderEditor();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Garage' }));
  await pressButton(SAVE_LABEL);

  await waitFor(() => expect(requests[0]?.body.mustHaves).toEqual(['garage']));
});

test('text about residents is said to be unused', async () => {
  stubPreview({ hasIgnoredText: true });
  await renderEditor();

  expect(await screen.findByText(/never on who lives nearby/)).toBeOnTheScreen();
});

test('an area without listings leads to places that have some', async () => {
  stubPreview({ areaCount: 0, fitCount: 0 });
  const area = { city: 'Chicago', state: 'IL', listingCount: 9, lat: 41.9, lng: -87.6, zips: [] };
  stubApi('get', '/listing-areas', { items: [area], nextCursor: null });
  await renderEditor();

  expect(await screen.findByRole('button', { name: 'Chicago, IL' })).toBeOnTheScreen();
});

test('an edit made offline shows at once and is sent on reconnect', async () => {
  const requests = await renderEditor();
  await device.setNetwork('offline');

  await fillFields({ Name: 'Renamed' });
  await pressButton(SAVE_LABEL);
  await screen.findByRole('button', { name: 'Renamed. Switch set' });
  await device.setNetwork('online');

  await waitFor(() => expect(requests.map(({ body }) => body.name)).toEqual(['Renamed']));
});

test('a failed preview says that the notes still count', async () => {
  stubApi('post', '/preference-previews', createProblem(500, 'internal_server_error'));
  await renderEditor();

  await fillFields({ 'Lifestyle notes': 'a sauna' });

  expect(await screen.findByText(/Your notes still count when you save/)).toBeOnTheScreen();
});

test('the chips return once a preview succeeds again', async () => {
  stubApi('post', '/preference-previews', createProblem(500, 'internal_server_error'));
  await renderEditor();
  await fillFields({ 'Lifestyle notes': 'a sau' });
  await screen.findByText(/Your notes still count when you save/);
  stubPreview({ attributes: [{ key: 'new_key', label: 'Sauna', sign: 1, strength: 'normal' }] });

  await fillFields({ 'Lifestyle notes': 'a sauna' });

  expect(await screen.findByRole('button', { name: 'Remove Sauna' })).toBeOnTheScreen();
  expect(screen.queryByText(/Your notes still count when you save/)).toBeNull();
});

test('what was learned loads on a retry', async () => {
  stubApi('get', '/preference-sets/{id}/learning', createProblem(500, 'internal_server_error'));
  await renderEditor();
  await screen.findByText('We couldn’t load this');
  stubApi('get', '/preference-sets/{id}/learning', { homeCount: 0, tendencies: [] });

  await pressButton('Try again');

  expect(await screen.findByText(/^Nothing yet/)).toBeOnTheScreen();
});

test('resetting what was learned asks first', async () => {
  stubApi('get', '/preference-sets/{id}/learning', { homeCount: 3, tendencies: [] });
  const requests = stubApi('delete', '/preference-sets/{id}/learning');
  await renderEditor();

  await pressButton('Reset learning');
  expect(requests).toEqual([]);
  await pressButton('Reset');

  await waitFor(() => expect(requests).toHaveLength(1));
});

test('deleting a set asks first', async () => {
  const requests = stubApi('delete', '/preference-sets/{id}');
  await renderEditor();

  await pressButton('Delete this set');
  expect(requests).toEqual([]);
  await pressButton('Delete');

  await waitFor(() => expect(requests).toHaveLength(1));
});
