import { act, screen, waitFor } from '@testing-library/react-native';

import { triageWrite } from '@/features/triage/queuedWrites';

import { device, renderRoute, stubApi } from '../../../test';
import { pressButton } from '../../../test/forms';
import {
  createExplanation,
  createMatch,
  createPreferenceSet,
  stubHomeScreen,
} from '../../../test/matchFactories';

const SUGGESTION_LABEL = /if your maximum were \$15K higher/;
const set = createPreferenceSet();
const nearMiss = createMatch('7 Near St', {
  explanation: createExplanation({ mustHavesMissed: ['garage'] }),
});

async function renderDiscoveries() {
  stubHomeScreen([set], [createMatch('1 Oak St')]);
  const values = { priceMax: 465_000, bedsMin: null, bathsMin: null, removedMustHave: null };
  stubApi('get', '/preference-sets/{id}/discoveries', {
    worthALook: [nearMiss],
    suggestions: [{ field: 'priceMax', additionalCount: 6, ...values }],
  });
  await renderRoute('/home');
  await screen.findByText('Worth a look');
}

test('a home that is worth a look names the must-have that it misses', async () => {
  await renderDiscoveries();

  expect(screen.getByText('Missing: Garage')).toBeOnTheScreen();
});

test('a dismissed home leaves Worth a look', async () => {
  await renderDiscoveries();
  await device.setNetwork('offline');
  const at = '2027-01-05T15:00:00Z';

  act(() => void triageWrite.enqueue({ property: nearMiss.property, state: 'dismissed', at }));

  await waitFor(() => expect(screen.queryByText('Worth a look')).toBeNull());
});

test('a suggestion edits the set in one tap', async () => {
  const requests = stubApi('put', '/preference-sets/{id}', ({ body }) => body);
  await renderDiscoveries();

  await pressButton(SUGGESTION_LABEL);

  await waitFor(() => expect(requests[0]?.body.priceMax).toBe(465_000));
});

test('a suggestion that was applied offline is not offered again', async () => {
  await renderDiscoveries();
  await device.setNetwork('offline');

  await pressButton(SUGGESTION_LABEL);

  await waitFor(() => expect(screen.queryByText('Widen your search')).toBeNull());
});
