import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';

import type { Device, PushPermission, PushService, TextFile } from '@/device';
import { createModelSession } from '@/device/modelSession';

import { PreviewDatePicker } from './PreviewDatePicker';

const ONNX_RUNTIME_URL = '/ort/ort.wasm.min.mjs';
// Read before the router redirects.
const LAUNCH_PATH = location.pathname + location.search;

function downloadFile({ name, mimeType, content }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Pushes to this token appear in the development server's `/dev/outbox`. */
const previewPush: PushService = {
  getPermission: async () =>
    (localStorage.getItem('preview.pushPermission') as PushPermission | null) ?? 'undetermined',
  async requestPermission() {
    localStorage.setItem('preview.pushPermission', 'granted');
    return 'granted';
  },
  async getToken() {
    const token = localStorage.getItem('preview.pushToken') ?? `preview-${randomUUID()}`;
    localStorage.setItem('preview.pushToken', token);
    return token;
  },
  subscribeToTaps: () => () => {},
  unregister: async () => {},
};

/** Browser stand-ins for the phone's capabilities. */
export const previewDevice: Device = {
  // End-to-end tests set `preview.apiUrl`, so that one build serves any server port.
  apiUrl:
    localStorage.getItem('preview.apiUrl') ??
    process.env.EXPO_PUBLIC_PREVIEW_API_URL ??
    'http://127.0.0.1:8000',
  secureStore: {
    getItem: async (key) => localStorage.getItem(`preview.secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`preview.secure.${key}`, value),
    deleteItem: async (key) => localStorage.removeItem(`preview.secure.${key}`),
  },
  push: previewPush,
  DatePicker: PreviewDatePicker,

  subscribeToNetwork(listener) {
    const reportState = () => listener(navigator.onLine);
    reportState();
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },

  subscribeToLinks(listener) {
    listener(LAUNCH_PATH);
    return () => {};
  },

  async loadModel(assetModule) {
    const runtime: typeof import('onnxruntime-web') = await import(
      /* @metro-ignore */ ONNX_RUNTIME_URL
    );
    runtime.env.wasm.numThreads = 1;
    return createModelSession(runtime, Asset.fromModule(assetModule).uri);
  },

  async addCalendarEvent(event) {
    console.info('Calendar event', event);
    return 'saved';
  },
  shareFile: async (file) => downloadFile(file),
  deleteSharedFiles: () => {},
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
  shareText: async (message) => console.info('Shared text', message),
  openSettings: async () => localStorage.removeItem('preview.pushPermission'),
};
