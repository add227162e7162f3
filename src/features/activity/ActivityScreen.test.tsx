import { screen, userEvent } from '@testing-library/react-native';

import { createPage, device, emitSocketEvent, renderRoute, stubApi } from '../../../test';
import { createHome, createLetter, createOffer, createShowing } from '../../../test/dealFactories';

test('a request says whose turn it is', async () => {
  stubApi('get', '/showings', createPage([createShowing()]));

  await renderRoute('/activity');

  expect(await screen.findByText('Waiting for Morgan Lee to confirm')).toBeOnTheScreen();
});

test('a confirmation arrives without a refresh', async () => {
  stubApi('get', '/showings', createPage([createShowing()]));
  await renderRoute('/activity');
  await screen.findByText('Requested');
  stubApi('get', '/showings', createPage([createShowing({ state: 'confirmed' })]));

  await emitSocketEvent('showing.updated', {});

  expect(await screen.findByText('Tue, Mar 17 · 2:00 PM')).toBeOnTheScreen();
});

test('a showing of a sold home stays, with the home’s status', async () => {
  const property = createHome({ status: 'sold' });
  stubApi('get', '/showings', createPage([createShowing({ state: 'confirmed', property })]));

  await renderRoute('/activity');

  expect(await screen.findByText('Sold')).toBeOnTheScreen();
});

test('a buyer with offers only lands on them', async () => {
  stubApi('get', '/showings', createPage([]));
  stubApi('get', '/offers', createPage([createOffer()]));

  await renderRoute('/activity');

  expect(await screen.findByText('$480,000 offer')).toBeOnTheScreen();
});

test('a listed showing opens offline', async () => {
  stubApi('get', '/showings', createPage([createShowing({ note: 'Bring the keys' })]));
  await renderRoute('/activity');
  const card = await screen.findByText('Requested');
  await device.setNetwork('offline');

  await userEvent.press(card);

  expect(await screen.findByText('Bring the keys')).toBeOnTheScreen();
});

test('the Offers tab shows the state of the approval letter', async () => {
  stubApi('get', '/approval-letter/summary', { letter: createLetter({ state: 'verified' }) });

  await renderRoute('/activity?tab=offers');

  expect(await screen.findByRole('button', { name: 'Verified' })).toHaveTextContent(
    /Approval letter/,
  );
});
