import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPage, createProblem, renderRoute, stubApi } from '../../../test';
import { pressButton } from '../../../test/forms';
import type { CrmDelivery } from './queries';

const connection = {
  crmUrl: 'https://crm.example.com/hooks',
  failedDeliveryCount: 0,
  maxAttempts: 5,
};

const failedDelivery: CrmDelivery = {
  id: 'delivery-1',
  agentId: 'agent-1',
  clientName: 'Ana Rivera',
  event: 'offer.started',
  payload: '{}',
  state: 'failed',
  attempts: 5,
  nextAttemptAt: null,
  lastAttemptAt: '2027-01-04T18:00:00Z',
  lastError: 'errorStatus',
  lastStatusCode: 500,
  createdAt: '2027-01-04T15:00:00Z',
};

async function connectTo(url: string) {
  stubApi('get', '/me/crm', { ...connection, crmUrl: null });
  await renderRoute('/crm', 'agent');
  fireEvent.changeText(await screen.findByLabelText('Webhook address'), url);
  fireEvent.changeText(screen.getByLabelText('Signing secret'), 'a-shared-secret');
  await pressButton('Connect');
}

function openLog(deliveries: CrmDelivery[] = []) {
  stubApi('get', '/me/crm', connection);
  stubApi('get', '/me/crm/deliveries', createPage(deliveries));
  return renderRoute('/crm', 'agent');
}

test('an address without a scheme is saved as HTTPS', async () => {
  const requests = stubApi('put', '/me/crm', connection);

  await connectTo(' crm.example.com/hooks ');

  await screen.findByRole('button', { name: 'Send test' });
  expect(requests[0]?.body.crmUrl).toBe('https://crm.example.com/hooks');
});

test('a refused address is explained', async () => {
  const errors = [{ field: 'crmUrl', code: 'https_required' }];
  stubApi('put', '/me/crm', createProblem(422, 'https_required', { errors }));

  await connectTo('http://crm.example.com');

  expect(await screen.findByText('The address must start with https://.')).toBeOnTheScreen();
});

test.each([
  [{ ok: true, error: null, statusCode: 200 }, 'Your CRM received the test event.'],
  [{ ok: false, error: 'timeout', statusCode: null }, 'Your CRM didn’t answer within 10 seconds.'],
] as const)('Send test shows the result %j', async (result, expectedText) => {
  stubApi('post', '/me/crm/test', result);
  await openLog();

  await pressButton('Send test');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a failed delivery shows its last error', async () => {
  await openLog([failedDelivery]);

  expect(await screen.findByText('Your CRM answered with error 500.')).toBeOnTheScreen();
});

test('Retry restarts that delivery', async () => {
  const requests = stubApi('post', '/me/crm/deliveries/{deliveryId}/retry');
  await openLog([failedDelivery]);

  await pressButton('Retry');

  await waitFor(() => expect(requests[0]?.params.deliveryId).toBe('delivery-1'));
});
