import { screen, waitFor } from '@testing-library/react-native';

import type { Offer } from '@/features/deals/types';

import { renderRoute, stubApi } from '../../../test';
import { createOffer } from '../../../test/dealFactories';
import { pressButton } from '../../../test/forms';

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
