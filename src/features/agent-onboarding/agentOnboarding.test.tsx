import { screen } from '@testing-library/react-native';

import { createProblem, emitSocketEvent, renderRoute, stubApi } from '../../../test';
import { createAgentProfile } from '../../../test/agentFactories';
import { fillFields, pressButton } from '../../../test/forms';

const pendingProfile = createAgentProfile({ status: 'pending' });

describe('a new agent', () => {
  beforeEach(async () => {
    stubApi('get', '/me/agent-profile', createProblem(404, 'agent_profile_not_found'));
    await renderRoute('/agent-onboarding', 'agent');
  });

  async function fillForm() {
    await fillFields({
      'License number': '475.168204',
      State: 'il',
      Brokerage: 'Lakeshore Realty',
      'Where you work': '60614',
    });
    await pressButton(/60614/);
  }

  test('sees what is missing at each field', async () => {
    await pressButton('Send for review');

    expect(await screen.findByText('Enter your license number')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one city or ZIP code')).toBeOnTheScreen();
  });

  test('sends the license and sees the status card', async () => {
    const requests = stubApi('put', '/me/agent-profile', pendingProfile);
    await fillForm();

    await pressButton('Send for review');

    expect(await screen.findByText('We’re checking your license')).toBeOnTheScreen();
    expect(requests[0]?.body).toMatchObject({ licenseState: 'IL', serviceZips: ['60614'] });
  });

  test('keeps the form when the server refuses a field', async () => {
    const errors = [{ field: 'licenseState', code: 'unknown_state' }];
    stubApi('put', '/me/agent-profile', createProblem(422, 'validation_failed', { errors }));
    await fillForm();

    await pressButton('Send for review');

    expect(await screen.findByText('Not a state')).toBeOnTheScreen();
    expect(screen.getByLabelText('Brokerage')).toHaveDisplayValue('Lakeshore Realty');
  });
});

test('the status card changes when the approval arrives', async () => {
  stubApi('get', '/me/agent-profile', pendingProfile);
  await renderRoute('/agent-status', 'agent');
  await screen.findByText('We’re checking your license');
  stubApi('get', '/me/agent-profile', createAgentProfile());

  await emitSocketEvent('notification.new', { kind: 'agentStatus' });

  expect(await screen.findByText('You’re approved')).toBeOnTheScreen();
});

test('a rejected agent corrects the details that they sent', async () => {
  const rejection = { status: 'rejected', rejectReason: 'It has expired.' } as const;
  stubApi('get', '/me/agent-profile', createAgentProfile(rejection));
  await renderRoute('/agent-status', 'agent');

  await pressButton('Correct and resubmit');

  expect(await screen.findByLabelText('License number')).toHaveDisplayValue('475.168204');
  expect(screen.getByText('It has expired.')).toBeOnTheScreen();
});

test('an approved agent is warned before changing the license', async () => {
  stubApi('get', '/me/agent-profile', createAgentProfile());
  const requests = stubApi('put', '/me/agent-profile', pendingProfile);
  await renderRoute('/agent-onboarding', 'agent');
  await fillFields({ 'License number': '999' });

  await pressButton('Save');

  expect(await screen.findByText('Change your license?')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});
