import { act } from '@testing-library/react-native';
import { View } from 'react-native';

import type { Device, PushPermission } from '@/device';

type Listener<Value> = (value: Value) => void;

/** A phone whose capabilities are `jest.fn`s, plus controls for its network, links and taps. */
export function createTestDevice() {
  const secureItems = new Map<string, string>();
  let isConnected = true;
  let networkListener: Listener<boolean> | undefined;
  let tapListener: Listener<Record<string, unknown>> | undefined;
  let launchTap: Record<string, unknown> | undefined;
  let linkListener: Listener<string> | undefined;

  const device = {
    apiUrl: 'http://api.test',
    secureStore: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      deleteItem: async (key) => void secureItems.delete(key),
    },
    push: {
      getPermission: jest.fn(async (): Promise<PushPermission> => 'undetermined'),
      requestPermission: jest.fn(async (): Promise<PushPermission> => 'granted'),
      getToken: jest.fn(async (_sessionToken) => 'push-token'),
      unregister: jest.fn(async () => {}),
      subscribeToTaps(listener) {
        if (launchTap) listener(launchTap);
        launchTap = undefined;
        tapListener = listener;
        return () => (tapListener = undefined);
      },
    },
    // Pick a date with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`.
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    subscribeToNetwork(listener) {
      listener(isConnected);
      networkListener = listener;
      return () => (networkListener = undefined);
    },
    subscribeToLinks(listener) {
      linkListener = listener;
      return () => (linkListener = undefined);
    },
    loadModel: jest.fn<ReturnType<Device['loadModel']>, [number]>(async () => {
      throw new Error('ONNX Runtime is not available in Jest');
    }),
    addCalendarEvent: jest.fn<ReturnType<Device['addCalendarEvent']>, [unknown]>(
      async () => 'saved',
    ),
    shareFile: jest.fn(async (_file) => {}),
    shareText: jest.fn(async (_message) => {}),
    deleteSharedFiles: jest.fn(),
    deleteTemporaryFile: jest.fn(),
    openSettings: jest.fn(async () => {}),
  } satisfies Device;

  return {
    ...device,
    async setNetwork(state: 'online' | 'offline') {
      isConnected = state === 'online';
      await act(async () => networkListener?.(isConnected));
    },
    /** Reports a link to the running app. The router does not follow it. */
    async receiveLink(path: string) {
      await act(async () => linkListener?.(path));
    },
    /** Before the app renders, this is the tap that launches it. */
    async tapPush(data: Record<string, unknown>) {
      if (tapListener) await act(async () => tapListener?.(data));
      else launchTap = data;
    },
  };
}
