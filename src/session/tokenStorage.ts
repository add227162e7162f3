import { api, hasErrorStatus } from '@/api';
import { getDevice } from '@/device';

const SESSION_TOKEN_KEY = 'sessionToken';
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';

export const storedToken = {
  get: () => getDevice().secureStore.getItem(SESSION_TOKEN_KEY),
  set: (token: string) => getDevice().secureStore.setItem(SESSION_TOKEN_KEY, token),
  remove: () => getDevice().secureStore.deleteItem(SESSION_TOKEN_KEY),
};

async function listUnrevokedTokens(): Promise<string[]> {
  return JSON.parse((await getDevice().secureStore.getItem(UNREVOKED_TOKENS_KEY)) ?? '[]');
}

async function updateUnrevokedTokens(update: (tokens: string[]) => string[]): Promise<void> {
  const tokens = update(await listUnrevokedTokens());
  await getDevice().secureStore.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
}

/** Keeps a signed-out token until the server has revoked it, which also stops its pushes. */
export async function scheduleRevocation(token: string): Promise<void> {
  await updateUnrevokedTokens((tokens) => [...tokens, token]);
}

export async function revokeScheduledTokens(): Promise<void> {
  for (const token of await listUnrevokedTokens()) {
    try {
      await api.DELETE('/auth/session', { headers: { Authorization: `Bearer ${token}` } });
    } catch (error) {
      if (!hasErrorStatus(error, 401)) return;
    }
    await updateUnrevokedTokens((tokens) => tokens.filter((other) => other !== token));
  }
}
