import { act, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { createPage, createProblem, device, renderRoute, stubApi } from '../../../test';
import { createAgentLink } from '../../../test/agentFactories';
import { pressButton } from '../../../test/forms';

const link = createAgentLink();
const noLink = createProblem(404, 'agent_link_not_found');

async function submitCode(code: string) {
  await userEvent.paste(await screen.findByLabelText('Agent code'), code);
  await pressButton('Find my agent');
}

function stubLinking() {
  return stubApi('put', '/agent-link', () => {
    stubApi('get', '/agent-link', link);
    return link;
  });
}

describe('without an agent', () => {
  beforeEach(() => {
    stubApi('get', '/agent-link', noLink);
    stubApi('post', '/agent-link/code-lookups', link.agent);
  });

  test('a code shows the agent and what is shared before anything is linked', async () => {
    const requests = stubLinking();
    await renderRoute('/agent-link');

    await submitCode('dana 2345');

    expect(await screen.findByText('Dana Whitfield')).toBeOnTheScreen();
    expect(screen.getByText('Your name, phone number and email')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('an invitation link fills in its code', async () => {
    await renderRoute('/agent-link?code=DANA2345');

    expect(await screen.findByLabelText('Agent code')).toHaveDisplayValue('DANA2345');
  });

  test('confirming links the agent', async () => {
    const requests = stubLinking();
    await renderRoute('/agent-link');
    await submitCode('dana 2345');

    await pressButton('Link and share');

    expect(await screen.findByRole('button', { name: 'Unlink agent' })).toBeOnTheScreen();
    expect(requests[0]?.body).toEqual({ agentCode: 'dana2345' });
  });

  test('linking returns to the screen that asked for an agent', async () => {
    stubLinking();
    await renderRoute('/notifications');
    act(() => router.push('/agent-link?returnTo=back'));
    await submitCode('DANA2345');

    await pressButton('Link and share');

    await waitFor(() => expect(screen).toHavePathname('/notifications'));
  });

  test('an unknown code is explained and stays in the field', async () => {
    stubApi('post', '/agent-link/code-lookups', createProblem(404, 'agent_code_not_found'));
    await renderRoute('/agent-link');

    await submitCode('WRNG2345');

    expect(await screen.findByText(/No agent has this code/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Agent code')).toHaveDisplayValue('WRNG2345');
  });

  test('a code needs a connection', async () => {
    await renderRoute('/agent-link');
    await screen.findByLabelText('Agent code');
    await device.setNetwork('offline');

    await submitCode('DANA2345');

    expect(await screen.findByText(/^Needs a connection/)).toBeOnTheScreen();
  });

  test('a premium agent is linked by id', async () => {
    stubApi('get', '/premium-agents', createPage([link.agent]));
    const requests = stubLinking();
    await renderRoute('/agent-link');
    await pressButton('Match me with a premium agent');
    await pressButton('Choose Dana Whitfield');

    await pressButton('Link and share');

    await waitFor(() => expect(requests[0]?.body).toEqual({ agentId: link.agentId }));
  });

  test('an area without premium agents says so', async () => {
    stubApi('get', '/premium-agents', createPage([]));
    await renderRoute('/agent-link');

    await pressButton('Match me with a premium agent');

    expect(await screen.findByText('No premium agent serves this area yet.')).toBeOnTheScreen();
  });
});

describe('with an agent', () => {
  beforeEach(() => {
    stubApi('get', '/agent-link', link);
    stubApi('get', '/agent-link/unlink-effects', {
      openShowingCount: 2,
      openOfferCount: 0,
      draftOfferCount: 1,
      resetsLetterVerification: false,
    });
  });

  test('unlinking first lists only the effects that apply', async () => {
    await renderRoute('/agent-link');

    await pressButton('Unlink agent');

    expect(await screen.findByText('2 open showings will be canceled.')).toBeOnTheScreen();
    expect(screen.queryByText(/withdrawn/)).not.toBeOnTheScreen();
  });

  test('confirming unlinks', async () => {
    stubApi('delete', '/agent-link', () => void stubApi('get', '/agent-link', noLink));
    await renderRoute('/agent-link');
    await pressButton('Unlink agent');

    await pressButton('Unlink');

    expect(await screen.findByLabelText('Agent code')).toBeOnTheScreen();
  });

  test('a paused link is explained and offers no messaging', async () => {
    stubApi('get', '/agent-link', { ...link, isPaused: true });
    await renderRoute('/agent-link');

    expect(await screen.findByText('Sharing is paused')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Message' })).not.toBeOnTheScreen();
  });
});
