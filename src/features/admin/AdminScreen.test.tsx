import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createPage, createProblem, renderRoute, stubApi } from '../../../test';
import { createAgentProfile } from '../../../test/agentFactories';
import { pressButton } from '../../../test/forms';
import { createNotification } from '../../../test/notificationFactory';
import { createProperty } from '../../../test/propertyFactory';

const at = '2027-01-04T15:00:00Z';
const agent = {
  ...createAgentProfile({ status: 'pending' }),
  displayName: 'Theo Marsh',
  phone: '+13125550105',
  email: null,
  isLicenseShared: false,
};

describe('a pending agent', () => {
  beforeEach(async () => {
    stubApi('get', '/admin/agents', createPage([agent]));
    await renderRoute('/admin', 'operator');
  });

  test('is approved for the submission that was shown', async () => {
    const requests = stubApi('patch', '/admin/agents/{userId}', agent);

    await pressButton('Approve Theo Marsh');

    expect(await screen.findByText('Theo Marsh is approved')).toBeOnTheScreen();
    expect(requests[0]?.body).toEqual({ status: 'approved', submittedAt: agent.submittedAt });
  });

  test('whose license just changed is not approved', async () => {
    stubApi('patch', '/admin/agents/{userId}', createProblem(409, 'license_changed'));

    await pressButton('Approve Theo Marsh');

    expect(await screen.findByText(/just changed their license/)).toBeOnTheScreen();
  });

  test('cannot be rejected without a reason', async () => {
    await pressButton('Reject Theo Marsh');

    await pressButton('Reject agent');

    expect(screen.getByText(/^Write a few words/)).toBeOnTheScreen();
  });

  test('is rejected with the typed reason', async () => {
    const requests = stubApi('patch', '/admin/agents/{userId}', agent);
    await pressButton('Reject Theo Marsh');
    await userEvent.paste(screen.getByLabelText('Reason'), 'It has expired.');

    await pressButton('Reject agent');

    await screen.findByText('Theo Marsh has been told');
    expect(requests[0]?.body).toMatchObject({
      status: 'rejected',
      rejectReason: 'It has expired.',
    });
  });
});

test('the switch makes an approved agent premium', async () => {
  stubApi('get', '/admin/agents', createPage([{ ...agent, status: 'approved' as const }]));
  const requests = stubApi('patch', '/admin/agents/{userId}', agent);
  await renderRoute('/admin', 'operator');

  fireEvent(await screen.findByLabelText('Premium'), 'valueChange', true);

  await waitFor(() => expect(requests[0]?.body.premium).toBe(true));
});

test.each([
  ['active', 'Hide listing', 'hide'],
  ['active', 'Clear and keep', 'clear'],
  ['hidden', 'Restore listing', 'restore'],
] as const)('a listing that is %s offers “%s”', async (status, label, action) => {
  const property = createProperty({ status });
  stubApi(
    'get',
    '/admin/reports',
    createPage([{ property, reportCount: 0, reports: [], suspicions: ['outsideZip'], at }]),
  );
  const requests = stubApi('post', '/admin/properties/{id}/moderation');
  await renderRoute('/admin?tab=listings', 'operator');

  await pressButton(label);

  await waitFor(() => expect(requests[0]?.body).toEqual({ action }));
});

test('hiding a listing can be undone', async () => {
  const item = { property: createProperty(), reportCount: 0, reports: [], suspicions: [], at };
  stubApi('get', '/admin/reports', createPage([item]));
  const requests = stubApi('post', '/admin/properties/{id}/moderation');
  await renderRoute('/admin?tab=listings', 'operator');
  await pressButton('Hide listing');

  await pressButton('Undo');

  await screen.findByText('Restored for buyers');
  expect(requests.map(({ body }) => body.action)).toEqual(['hide', 'restore']);
});

const report = {
  id: 'report-1',
  reporter: { id: 'buyer-1', role: 'buyer', displayName: 'Ana Rivera' },
  reportedUser: {
    id: 'agent-1',
    role: 'agent',
    displayName: 'Theo Marsh',
    phone: agent.phone,
    email: null,
  },
  messageText: 'Wire me the deposit',
  reason: 'scam',
  note: '',
  at,
} as const;

test('a reported user can be called from the report', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  stubApi('get', '/admin/conduct-reports', createPage([report]));
  await renderRoute('/admin?tab=conduct', 'operator');

  await pressButton('Call Theo Marsh');

  expect(openUrl).toHaveBeenCalledWith(`tel:${agent.phone}`);
});

test('a reported message is closed with a note', async () => {
  stubApi('get', '/admin/conduct-reports', createPage([report]));
  const requests = stubApi('post', '/admin/conduct-reports/{id}/resolution');
  await renderRoute('/admin?tab=conduct', 'operator');
  await pressButton(/^Resolve/);
  await userEvent.press(screen.getByRole('checkbox', { name: 'Warned' }));

  await pressButton('Close report');

  await screen.findByText('Report closed');
  expect(requests[0]?.body).toEqual({ note: 'Contacted and warned the user.' });
});

test('the history says who did what and when', async () => {
  const action = {
    id: 'action-1',
    operatorName: 'Olivia Park',
    kind: 'listingHidden',
    subjectName: '12 Elm St',
    note: null,
    at,
  } as const;
  stubApi('get', '/admin/actions', createPage([action]));
  await renderRoute('/admin?tab=history', 'operator');

  expect(await screen.findByText('Hid 12 Elm St')).toBeOnTheScreen();
  expect(screen.getByText(/^Olivia Park · Jan \d, 2027/)).toBeOnTheScreen();
});

test('opening a queue marks its notifications as read', async () => {
  const notification = createNotification({ kind: 'adminReview', refId: 'conduct' });
  stubApi('get', '/notifications', { ...createPage([notification]), unreadCount: 1 });
  const requests = stubApi('post', '/notifications/read');

  await renderRoute('/admin?tab=conduct', 'operator');

  await waitFor(() => expect(requests[0]?.body).toEqual({ ids: [notification.id] }));
});
