import * as Notifications from 'expo-notifications';

import { nativePush } from './push';

const { AndroidImportance } = Notifications;
// "session-", then the first 16 hex digits of the SHA-256 of "abc".
const CHANNEL_ID = 'session-ba7816bf8f01cfea';

const mockImportanceByChannel = new Map<string, number>();

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'push-token' }),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  getNotificationChannelsAsync: async () =>
    [...mockImportanceByChannel.keys()].map((id) => ({ id })),
  setNotificationChannelAsync: async (id: string, { importance }: { importance: number }) =>
    mockImportanceByChannel.set(id, importance),
  deleteNotificationChannelAsync: async (id: string) => mockImportanceByChannel.delete(id),
}));

beforeEach(() => mockImportanceByChannel.clear());

test('registering creates the channel that the server names for the session', async () => {
  await nativePush.getToken('abc');

  expect(mockImportanceByChannel.get(CHANNEL_ID)).toBe(AndroidImportance.HIGH);
});

test('unregistering offline blocks only the session’s channel', async () => {
  await nativePush.getToken('abc');
  jest
    .mocked(Notifications.unregisterForNotificationsAsync)
    .mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

  await nativePush.unregister();

  expect(Object.fromEntries(mockImportanceByChannel)).toEqual({
    default: AndroidImportance.HIGH,
    [CHANNEL_ID]: AndroidImportance.NONE,
  });
});

test('the next session deletes the earlier session’s channel', async () => {
  await nativePush.getToken('abc');

  await nativePush.getToken('another token');

  expect(mockImportanceByChannel.has(CHANNEL_ID)).toBe(false);
});
