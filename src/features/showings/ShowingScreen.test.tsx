import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Showing } from '@/features/deals/types';

import { createProblem, device, emitSocketEvent, renderRoute, stubApi } from '../../../test';
import { createHome, createShowing, createSlot } from '../../../test/dealFactories';

async function openShowing(showing: Showing, role: 'buyer' | 'agent') {
  stubApi('get', '/showings/{showingId}', showing);
  await renderRoute(`/showings/${showing.id}`, role);
  await screen.findByText('Progress');
}

async function confirmSecondSlot() {
  await userEvent.press(screen.getByRole('radio', { name: /Mar 17 · 2:00 PM/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Confirm time' }));
}

test('the agent confirms the chosen slot of the state on screen', async () => {
  const requests = stubApi('post', '/showings/{showingId}/transitions', createShowing());
  await openShowing(createShowing({ nextStates: ['confirmed', 'declined'] }), 'agent');

  await confirmSecondSlot();

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0]?.body).toEqual({
    state: 'confirmed',
    confirmedSlot: createSlot(17, 14),
    expectedState: 'requested',
  });
});

test('a conflict is explained, and the current state is shown', async () => {
  const showing = createShowing({ nextStates: ['confirmed', 'declined'] });
  await openShowing(showing, 'agent');
  stubApi('post', '/showings/{showingId}/transitions', createProblem(409, 'state_conflict'));
  stubApi('get', '/showings/{showingId}', { ...showing, state: 'cancelled', nextStates: [] });

  await confirmSecondSlot();

  expect(await screen.findByText(/updated a moment ago/)).toBeOnTheScreen();
  expect(await screen.findByText('Canceled')).toBeOnTheScreen();
});

test('the buyer cancels after confirming the question', async () => {
  const requests = stubApi('post', '/showings/{showingId}/transitions', createShowing());
  await openShowing(createShowing({ nextStates: ['cancelled'] }), 'buyer');

  await userEvent.press(screen.getByRole('button', { name: 'Cancel showing' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Yes, cancel it' }));

  await waitFor(() => expect(requests[0]?.body.state).toBe('cancelled'));
});

test('a confirmed showing is added to the calendar for one hour', async () => {
  await openShowing(createShowing({ state: 'confirmed' }), 'buyer');

  await userEvent.press(screen.getByRole('button', { name: 'Add to calendar' }));

  expect(device.addCalendarEvent).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Showing: 12 Elm St',
      startDate: new Date(createSlot(17, 14)),
      endDate: new Date(createSlot(17, 15)),
    }),
  );
});

test('denied calendar access leads to Settings', async () => {
  device.addCalendarEvent.mockResolvedValue('denied');
  await openShowing(createShowing({ state: 'confirmed' }), 'buyer');

  await userEvent.press(screen.getByRole('button', { name: 'Add to calendar' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(device.openSettings).toHaveBeenCalled();
});

test('a showing that the agent may no longer see leaves the screen', async () => {
  await openShowing(createShowing(), 'agent');
  stubApi('get', '/showings/{showingId}', createProblem(404, 'showing_not_found'));

  await emitSocketEvent('showing.updated', {});

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('a declined showing of a sold home offers no other times', async () => {
  await openShowing(
    createShowing({ state: 'declined', property: createHome({ status: 'sold' }) }),
    'buyer',
  );

  expect(screen.getByText('This home has sold.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Suggest other times' })).toBeNull();
});
