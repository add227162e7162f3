import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api';
import * as propertyText from '@/features/property-card/propertyText';
import { setTriageState } from '@/features/triage';

import { createProperty, holdAllRequests, renderRoute, stubApi } from '../../../test';
import {
  createMatch,
  createPreferenceSet,
  stubHomeScreen,
  stubTriage,
} from '../../../test/matchFactories';

const matches = ['1 Oak St', '2 Elm St', '3 Ash St'].map((address) => createMatch(address));
const worthALook = ['7 Near St', '8 Near St'].map((address) => createMatch(address));
const boardProperties = ['4 Fir St', '5 Yew St', '6 Bay St'].map((address) =>
  createProperty({ address }),
);

// Every card, tile and row calls it once per render.
const describeProperty = jest.spyOn(propertyText, 'describeProperty');

function listRenderedAddresses() {
  return describeProperty.mock.calls.map(([property]) => property.address).sort();
}

async function renderHome(lists: Parameters<typeof stubTriage>[0] = {}) {
  stubHomeScreen([createPreferenceSet()], matches);
  stubApi('get', '/preference-sets/{id}/discoveries', { worthALook, suggestions: [] });
  stubTriage(lists);
  await renderRoute('/home');
  await screen.findByText('8 Near St');
}

async function visitSavedTab() {
  await userEvent.press(screen.getByRole(/button|tab/, { name: /^Saved/ }));
  await screen.findByText('6 Bay St');
  await userEvent.press(screen.getByRole(/button|tab/, { name: /^Home/ }));
}

/** Lets the screens finish loading, so that only the next change causes renders. */
async function resetRenderCount() {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  holdAllRequests();
  describeProperty.mockClear();
}

/** Presses a button on the card of 2 Elm St. */
async function pressCardButton(name: string) {
  await resetRenderCount();
  await userEvent.press(screen.getAllByRole('button', { name })[1]!);
}

function findBoardRow(address: string) {
  return screen.findByText(address, { includeHiddenElements: true });
}

test('Save renders its own card, and no other card or Worth a look tile', async () => {
  await renderHome();

  await pressCardButton('Save for later');
  await screen.findByRole('button', { name: 'Saved', selected: true });

  expect(listRenderedAddresses()).toEqual(['2 Elm St']);
});

test('Dismiss renders no remaining card or Worth a look tile', async () => {
  await renderHome();

  await pressCardButton('Dismiss');
  await screen.findByText('2 matches');

  expect(listRenderedAddresses()).toEqual([]);
});

test('dismissing a home of Worth a look renders no remaining tile', async () => {
  await renderHome();
  await resetRenderCount();

  act(() => setTriageState(worthALook[0]!.property, 'dismissed', { previousState: null }));
  await waitFor(() => expect(screen.queryByText('7 Near St')).toBeNull());

  expect(listRenderedAddresses()).toEqual([]);
});

test('Save renders its own card and its new row in Saved, and no other row', async () => {
  await renderHome({ saved: boardProperties });
  await visitSavedTab();

  await pressCardButton('Save for later');
  await findBoardRow('2 Elm St');

  expect(listRenderedAddresses()).toEqual(['2 Elm St', '2 Elm St']);
});

test('Save renders no row of View first', async () => {
  await renderHome({ viewFirst: boardProperties });
  await visitSavedTab();

  await pressCardButton('Save for later');
  await screen.findByRole('button', { name: 'Saved', selected: true });

  expect(listRenderedAddresses()).toEqual(['2 Elm St']);
});

test('View first renders its card, its new row and the row that gains Move down', async () => {
  await renderHome({ viewFirst: boardProperties });
  await visitSavedTab();

  await pressCardButton('View first');
  await findBoardRow('2 Elm St');

  expect(listRenderedAddresses()).toEqual(['2 Elm St', '2 Elm St', '6 Bay St']);
});
