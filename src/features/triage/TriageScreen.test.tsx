import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createProperty, device, renderRoute, stopApp, stubApi } from '../../../test';
import { pressButton } from '../../../test/forms';
import { stubTriage } from '../../../test/matchFactories';
import { listTexts } from '../../../test/texts';

const oak = createProperty({ address: '1 Oak St', price: 400_000 });
const elm = createProperty({ address: '2 Elm St', price: 500_000 });
const ash = createProperty({ address: '3 Ash St' });

function listAddresses() {
  return listTexts(/^\d \w+ St$/);
}

async function renderBoard(lists: Parameters<typeof stubTriage>[0]) {
  stubTriage(lists);
  await renderRoute('/saved');
  await screen.findByText('1 Oak St');
}

async function dragItem(from: number, to: number) {
  await act(async () => fireEvent(screen.getByTestId('view-first-list'), 'reorder', { from, to }));
}

test('the board opens on Saved when View first is empty', async () => {
  await renderBoard({ saved: [oak] });

  expect(screen.getByRole('tab', { name: 'Saved · 1' })).toBeSelected();
});

test('a saved home that went pending shows its status', async () => {
  await renderBoard({ saved: [{ ...oak, status: 'pending' }] });

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('an empty list says how to fill it', async () => {
  stubTriage({});
  await renderRoute('/saved');

  expect(await screen.findByText('Your shortlist starts here')).toBeOnTheScreen();
});

test('a drag sends the new order', async () => {
  const requests = stubApi('put', '/triage-order');
  await renderBoard({ viewFirst: [oak, elm, ash] });

  await dragItem(0, 2);

  await waitFor(() => expect(requests[0]?.body.propertyIds).toEqual([elm.id, ash.id, oak.id]));
});

test('an order that is not yet stored survives a restart', async () => {
  await renderBoard({ viewFirst: [oak, elm, ash] });
  stubApi('put', '/triage-order', () => new Promise(() => {}));
  await dragItem(2, 0);

  stopApp();
  await renderRoute('/saved', null);

  await waitFor(() => expect(listAddresses()).toEqual(['3 Ash St', '1 Oak St', '2 Elm St']));
});

test('a screen reader can move a home down', async () => {
  await renderBoard({ viewFirst: [oak, elm] });
  await device.setNetwork('offline');

  fireEvent(screen.getByRole('button', { name: /^1 Oak St/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  await waitFor(() => expect(listAddresses()).toEqual(['2 Elm St', '1 Oak St']));
});

test('a home moved offline is in its new list', async () => {
  await renderBoard({ viewFirst: [oak, elm] });
  await device.setNetwork('offline');

  await pressButton('Move 1 Oak St');
  await pressButton('Save for later');
  await userEvent.press(await screen.findByRole('tab', { name: 'Saved · 1' }));

  expect(listAddresses()).toEqual(['1 Oak St']);
});

test('moving the first home to View first leaves Saved open', async () => {
  await renderBoard({ saved: [oak, elm] });
  await device.setNetwork('offline');

  await pressButton('Move 1 Oak St');
  await pressButton('View first');

  expect(await screen.findByRole('tab', { name: 'Saved · 1' })).toBeSelected();
});

test('two chosen homes are compared side by side', async () => {
  await renderBoard({ viewFirst: [oak, elm, ash] });

  await pressButton('Choose homes to compare');
  await userEvent.press(screen.getByRole('checkbox', { name: /1 Oak St/ }));
  await userEvent.press(screen.getByRole('checkbox', { name: /2 Elm St/ }));
  await pressButton('Compare');

  expect(await screen.findByText('$250')).toBeOnTheScreen();
  expect(screen.getByText('$313')).toBeOnTheScreen();
});
