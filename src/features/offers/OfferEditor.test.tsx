import { fireEvent, userEvent, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { createPage, createProblem, device, renderRoute, stopApp, stubApi } from '../../../test';
import { createHome, createLetter, createOffer, stubHome } from '../../../test/dealFactories';
import { pressButton } from '../../../test/forms';

function stubSaving() {
  return stubApi('post', '/offers', ({ body }) => createOffer(body));
}

async function openStarter(price: string) {
  const home = stubHome(createHome({ price: 500_000 }));
  await renderRoute(`/offers/new?propertyId=${home.id}`);
  fireEvent.changeText(await screen.findByLabelText('Offer price'), price);
}

test('the price is compared with the list price and the letter', async () => {
  stubApi('get', '/approval-letter/summary', { letter: createLetter({ amount: 450_000 }) });

  await openStarter('$480k');

  expect(await screen.findByText('$20,000 (4%) below list')).toBeOnTheScreen();
  expect(await screen.findByText('$30,000 short of this offer')).toBeOnTheScreen();
});

test('submitting saves the draft and then submits it', async () => {
  const saves = stubSaving();
  const transitions = stubApi(
    'post',
    '/offers/{offerId}/transitions',
    createOffer({ state: 'submitted' }),
  );
  await openStarter('480,000');

  await pressButton('Submit to agent');

  await waitFor(() => expect(screen).toHavePathname('/activity'));
  expect(saves[0]?.body.price).toBe(480_000);
  expect(transitions[0]?.params.offerId).toBe(saves[0]?.body.id);
});

test('a cash offer has no financing contingency', async () => {
  const saves = stubSaving();
  await openStarter('480000');

  await userEvent.press(screen.getByRole('radio', { name: 'Cash' }));
  await pressButton('Save draft');

  await waitFor(() => expect(saves[0]?.body.contingencies).toEqual(['inspection', 'appraisal']));
});

test('earnest money above the price is refused at its field', async () => {
  await openStarter('4000');

  await pressButton('Save draft');

  await waitFor(() =>
    expect(screen.getByLabelText('Earnest money')).toHaveProp(
      'accessibilityHint',
      'Earnest money can’t be more than the price.',
    ),
  );
});

test('a missing letter is named, and leads to its screen', async () => {
  stubSaving();
  stubApi('post', '/offers/{offerId}/transitions', createProblem(409, 'letter_required'));
  await openStarter('480000');

  await pressButton('Submit to agent');
  await screen.findByText('Add an approval letter');
  await pressButton('Add letter');

  await waitFor(() => expect(screen).toHavePathname('/approval-letter'));
});

test('an offer on a home that has sold is refused with the reason', async () => {
  stubSaving();
  const problem = createProblem(409, 'property_unavailable', { parameters: { status: 'sold' } });
  stubApi('post', '/offers/{offerId}/transitions', problem);
  await openStarter('480000');

  await pressButton('Submit to agent');

  expect(await screen.findByText('This home has sold.')).toBeOnTheScreen();
});

test('offline, submitting needs a connection and keeps the form', async () => {
  await openStarter('480000');
  await device.setNetwork('offline');

  await pressButton('Submit to agent');

  expect(await screen.findByText(/^Needs a connection\. Try again/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Offer price')).toHaveDisplayValue('480000');
});

test('a draft saved offline survives a restart and is sent once', async () => {
  const saves = stubSaving();
  await openStarter('480000');
  await device.setNetwork('offline');
  await pressButton('Save draft');
  await waitFor(() => expect(screen).toHavePathname('/activity'));

  stopApp();
  await renderRoute('/activity?tab=offers', null);
  await screen.findByText('$480,000 offer');
  await device.setNetwork('online');

  await waitFor(() => expect(saves).toHaveLength(1));
});

test('a draft reopens with its terms', async () => {
  const draft = createOffer({ price: 455_000, closingDate: '2099-06-30' });
  stubApi('get', '/offers', createPage([draft]));
  await renderRoute('/activity?tab=offers');

  await userEvent.press(await screen.findByText('$455,000 offer'));

  expect(await screen.findByLabelText('Offer price')).toHaveDisplayValue('455,000');
  expect(screen.getByText('Jun 30, 2099')).toBeOnTheScreen();
});
