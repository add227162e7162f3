import { screen, waitFor } from '@testing-library/react-native';

import type { Offer } from '@/features/deals/types';

import { createPage, renderRoute, stubApi } from '../../../test';
import { createHome, createOffer, stubHome } from '../../../test/dealFactories';
import { pressButton } from '../../../test/forms';
import { createNotification } from '../../../test/notificationFactory';

const AGENT_NEXT_STATES: Offer['state'][] = ['reviewing', 'sent', 'accepted', 'rejected'];

async function openOffer(offer: Offer, role: 'buyer' | 'agent') {
  stubApi('get', '/offers/{offerId}', offer);
  await renderRoute(`/offers/${offer.id}`, role);
  await screen.findByText('Progress');
  return stubApi('post', '/offers/{offerId}/transitions', offer);
}

test('the agent sees a draft without its form', async () => {
  await openOffer(createOffer(), 'agent');

  expect(screen.getByText('Ana Rivera hasn’t submitted it yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Offer price')).toBeNull();
});

test('the agent’s main button takes the usual next step', async () => {
  const requests = await openOffer(
    createOffer({ state: 'submitted', nextStates: AGENT_NEXT_STATES }),
    'agent',
  );

  await pressButton('Start review');

  await waitFor(() => expect(requests[0]?.body.state).toBe('reviewing'));
});

test('the agent can skip to a later step', async () => {
  const requests = await openOffer(
    createOffer({ state: 'submitted', nextStates: AGENT_NEXT_STATES }),
    'agent',
  );

  await pressButton('Other outcomes');
  await pressButton('Mark sent to seller');

  await waitFor(() => expect(requests[0]?.body.state).toBe('sent'));
});

test('withdrawing asks first', async () => {
  const requests = await openOffer(
    createOffer({ state: 'sent', nextStates: ['withdrawn'] }),
    'buyer',
  );

  await pressButton('Withdraw offer');

  expect(await screen.findByText('Withdraw this offer?')).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

test('both of the seller’s answers are one tap away', async () => {
  await openOffer(createOffer({ state: 'sent', nextStates: ['accepted', 'rejected'] }), 'agent');

  await pressButton('Mark rejected');

  expect(await screen.findByText('Mark this offer rejected?')).toBeOnTheScreen();
});

test('an accepted offer tells the buyer what comes next', async () => {
  await openOffer(createOffer({ state: 'accepted' }), 'buyer');

  expect(screen.getByText('The seller said yes!')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ask what’s next' })).toBeOnTheScreen();
});

test('a rejected offer leads to a new one for the same home', async () => {
  const property = stubHome(createHome());
  await openOffer(createOffer({ state: 'rejected', property }), 'buyer');

  await pressButton('Start a new offer');

  expect(await screen.findByLabelText('Offer price')).toHaveDisplayValue('500,000');
});

test('opening an offer marks only its notifications as read', async () => {
  const offer = createOffer({ state: 'accepted' });
  const notification = createNotification({ kind: 'offer', refId: offer.id });
  stubApi('get', '/notifications', {
    ...createPage([notification, createNotification({ id: 'other' })]),
    unreadCount: 2,
  });
  const requests = stubApi('post', '/notifications/read');

  await openOffer(offer, 'buyer');

  await waitFor(() =>
    expect(requests.map(({ body }) => body)).toEqual([{ ids: [notification.id] }]),
  );
});
