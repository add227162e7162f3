import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createPage, createProblem, emitSocketEvent, renderRoute, stubApi } from '../../../test';
import { createClient } from '../../../test/agentFactories';
import { createLetter, createOffer, createShowing } from '../../../test/dealFactories';
import { pressButton } from '../../../test/forms';

const client = createClient();

function openTab(tab: string) {
  stubApi('get', '/clients/{buyerId}', client);
  return renderRoute(`/clients/${client.buyerId}?tab=${tab}`, 'agent');
}

function stubLetter(letter = createLetter({ buyerId: client.buyerId })) {
  stubApi('get', '/clients/{buyerId}/approval-letter/summary', { letter });
  stubApi('get', '/clients/{buyerId}/approval-letter', { ...letter, imageData: 'AAAA' });
  return letter;
}

test('the Showings tab asks the agent to confirm a request', async () => {
  stubApi('get', '/clients/{buyerId}/showings', createPage([createShowing()]));

  await openTab('showings');

  expect(await screen.findByText('Your turn: confirm a time')).toBeOnTheScreen();
});

test('the Offers tab asks the agent to review a submitted offer', async () => {
  stubApi('get', '/clients/{buyerId}/offers', createPage([createOffer({ state: 'submitted' })]));

  await openTab('offers');

  expect(await screen.findByText('Your turn: review it')).toBeOnTheScreen();
});

test('a verified letter shows as verified', async () => {
  const letter = stubLetter();
  stubApi('post', '/approval-letters/{letterId}/transitions', () =>
    stubLetter({ ...letter, state: 'verified' }),
  );
  await openTab('letter');

  await pressButton('Review letter');
  await pressButton('Verify');

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

test('a rejection carries its reason', async () => {
  const requests = stubApi('post', '/approval-letters/{letterId}/transitions', stubLetter());
  await openTab('letter');

  await pressButton('Review letter');
  await pressButton('Reject');
  await userEvent.press(screen.getByRole('checkbox', { name: 'The photo is hard to read' }));
  await pressButton('Reject letter');

  await waitFor(() => expect(requests[0]?.body.rejectReason).toBe('The photo is hard to read'));
});

test('after a rejection, the sheet closes before the viewer that presents it', async () => {
  const letter = stubLetter();
  stubApi('post', '/approval-letters/{letterId}/transitions', { ...letter, state: 'rejected' });
  await openTab('letter');
  await pressButton('Review letter');
  await pressButton('Reject');
  await userEvent.press(screen.getByRole('checkbox', { name: 'The photo is hard to read' }));

  await pressButton('Reject letter');

  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1), { interval: 5 });
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0));
});

test('a letter that changes while it is open is not verified unseen', async () => {
  const openedLetter = stubLetter();
  const requests = stubApi(
    'post',
    '/approval-letters/{letterId}/transitions',
    createProblem(409, 'letter_changed'),
  );
  await openTab('letter');
  await pressButton('Review letter');
  stubLetter(createLetter({ buyerId: client.buyerId, amount: 900_000 }));
  await emitSocketEvent('letter.updated', {});
  await screen.findByText('$900,000', { includeHiddenElements: true });

  await pressButton('Verify');

  expect(await screen.findByText(/changed this letter after you opened it/)).toBeOnTheScreen();
  expect(requests[0]?.params.letterId).toBe(openedLetter.id);
});

test('a client without a letter can be asked for one', async () => {
  stubApi('get', '/clients/{buyerId}/approval-letter/summary', { letter: null });
  const requests = stubApi('get', '/threads/{threadId}/messages', createProblem(500, 'unused'));
  await openTab('letter');

  await pressButton('Ask for one');

  await waitFor(() =>
    expect(requests[0]?.params.threadId).toMatch(new RegExp(`^${client.buyerId}_`)),
  );
});
