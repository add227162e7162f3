import NetInfo from '@react-native-community/netinfo';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';

import { createModelSession } from '../modelSession';
import type { Device } from '../types';
import { getApiUrl } from './apiUrl';
import { addCalendarEvent } from './calendar';
import { subscribeToLinks } from './links';
import { NativeDatePicker } from './NativeDatePicker';
import { nativePush } from './push';

// NetInfo's reachability check polls a Google URL. The API client tracks our own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

// A push can launch the app while the phone is locked; the item stays out of device transfers.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// On Android the receiving app may read a shared file long after the share sheet has closed.
const sharedDirectory = new Directory(Paths.cache, 'shared');

export const nativeDevice: Device = {
  apiUrl: getApiUrl(),
  secureStore: {
    getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    deleteItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
  },
  push: nativePush,
  DatePicker: NativeDatePicker,
  addCalendarEvent,
  subscribeToLinks,

  // `isConnected` is null while unknown, which counts as connected.
  subscribeToNetwork: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),

  async loadModel(assetModule) {
    // The package installs its native bindings on import, and throws if that fails.
    const runtime = await import('onnxruntime-react-native');
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return createModelSession(runtime, asset.localUri ?? asset.uri);
  },

  async shareFile({ name, mimeType, content }) {
    const file = new File(sharedDirectory, name);
    file.create({ overwrite: true, intermediates: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  deleteSharedFiles() {
    if (sharedDirectory.exists) sharedDirectory.delete();
  },

  deleteTemporaryFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async shareText(message) {
    await Share.share({ message });
  },

  openSettings: () => Linking.openSettings(),
};
