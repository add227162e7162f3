import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Schemas } from '@/api';

import { renderRoute, stubApi } from '../../../test';
import { pressButton } from '../../../test/forms';
import {
  createCountedPage,
  createExplanation,
  createMatch,
  createPreferenceSet,
  stubHomeScreen,
} from '../../../test/matchFactories';
import { listTexts } from '../../../test/texts';

function createEvidence(label: string, status: Schemas['EvidenceStatus'], quote: string | null) {
  return { key: label, label, sign: 1, strength: 'normal', status, quote } as const;
}

async function openMatch(explanation: Partial<Schemas['MatchExplanation']>) {
  const match = createMatch('1 Oak St', { explanation: createExplanation(explanation) });
  stubHomeScreen([createPreferenceSet()], [match]);
  await renderRoute('/home');
  await pressButton(/^1 Oak St/);
  await screen.findByText('Why it matches');
}

test('a met attribute quotes the listing', async () => {
  await openMatch({ lifestyle: [createEvidence('Sauna', 'met', 'A cedar sauna.')] });

  expect(screen.getByText('“A cedar sauna.”')).toBeOnTheScreen();
});

test('a contradicted attribute is marked in words', async () => {
  await openMatch({ lifestyle: [createEvidence('Quiet', 'contradicted', 'On a busy road.')] });

  expect(screen.getByText('Doesn’t fit: Quiet')).toBeOnTheScreen();
});

test('the score is split into its three parts', async () => {
  await openMatch({ mustHaveShare: 0.75, fit: 0.8, learnedWeight: 0.5 });

  expect(listTexts(/ of (60|25|15)$/)).toEqual(['45 of 60', '20 of 25', '7.5 of 15']);
});

test('a home that fails a hard filter names the filter', async () => {
  const match = createMatch('1 Oak St', { score: 0 });
  stubHomeScreen([createPreferenceSet()], [match]);
  stubApi('get', '/preference-sets/{id}/matches', createCountedPage([]));
  stubApi('get', '/preference-sets/{id}/matches/{propertyId}', {
    ...match,
    isMatch: false,
    failedFilters: ['price'],
  });
  await renderRoute('/home');
  await userEvent.press(await screen.findByRole('tab', { name: 'All' }));

  await pressButton(/^1 Oak St/);

  expect(await screen.findByText('This home is outside your price range.')).toBeOnTheScreen();
});

test('a home opened without a set is explained for the set that it matches', async () => {
  const match = createMatch('1 Oak St');
  const cabin = createPreferenceSet({ name: 'Cabin' });
  stubHomeScreen([createPreferenceSet(), cabin]);
  const requests = stubApi('get', '/preference-sets/{id}/matches', ({ params }) =>
    createCountedPage(params.id === cabin.id ? [match] : []),
  );
  await renderRoute('/home');
  await waitFor(() => expect(requests).toHaveLength(2));
  await screen.findByText(/^No matches yet/);

  await act(async () => router.push(`/properties/${match.property.id}`));

  expect(await screen.findByText('For “Cabin”')).toBeOnTheScreen();
});
