import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/features/shell/AppProviders';
import type { User } from '@/session';

import { createProperty, QueryProvider, startApp, stubApi } from '../../../test';
import {
  agent,
  buyer,
  createMessage,
  createThread,
  createThreadPage,
  THREAD_ID,
} from '../../../test/messageFactories';
import { ShareHomeSheet } from './ShareHomeSheet';
import type { Thread } from './threadHistory';

const property = createProperty();
const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

async function renderSheet(user: User, threads: Thread[]) {
  stubApi('get', '/threads', createThreadPage(threads));
  await startApp(user);
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA}>
      <AppProviders>
        <ShareHomeSheet property={property} visible onClose={() => {}} />
      </AppProviders>
    </SafeAreaProvider>,
    { wrapper: QueryProvider },
  );
  return stubApi('post', '/threads/{threadId}/messages', createMessage(1));
}

test('a buyer sends the home and a note to their agent', async () => {
  const requests = await renderSheet(buyer, [createThread()]);

  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), ' Nice porch ');
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));

  await waitFor(() =>
    expect(requests).toMatchObject([{ body: { text: 'Nice porch', propertyId: property.id } }]),
  );
});

test('an agent picks the client who receives the home', async () => {
  const otherClient = { ...buyer, displayName: 'Wei Chen' };
  const requests = await renderSheet(agent, [
    createThread({ id: 'other', counterpart: otherClient }),
    createThread({ counterpart: buyer }),
  ]);

  await userEvent.press(await screen.findByRole('button', { name: 'Ana Rivera' }));
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));

  await waitFor(() => expect(requests).toMatchObject([{ params: { threadId: THREAD_ID } }]));
});

test('a buyer without an agent is asked to link one', async () => {
  await renderSheet(buyer, []);

  expect(await screen.findByRole('button', { name: 'Link an agent' })).toBeOnTheScreen();
});
