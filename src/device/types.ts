import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** `sessionToken` names the Android channel on which the server sends that session's pushes. */
  getToken(sessionToken: string): Promise<string>;
  /** Reports the `data` of each tapped push once, including the tap that launched the app. */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): Unsubscribe;
  /** Removes delivered pushes from the system's list, and stops new ones until `getToken`. */
  unregister(): Promise<void>;
}

export interface DatePickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  colorScheme?: 'light' | 'dark';
  onChange(value: Date): void;
  /** Called when Android's dialog closes without a selection. */
  onDismiss(): void;
}

export type ModelTensor =
  | { type: 'float32'; data: Float32Array; dims: readonly number[] }
  | { type: 'int32'; data: Int32Array; dims: readonly number[] }
  | { type: 'int8'; data: Int8Array; dims: readonly number[] };

export interface ModelSession {
  run(
    inputs: Record<string, ModelTensor>,
    outputNames?: readonly string[],
  ): Promise<Record<string, ModelTensor>>;
}

export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location: string;
  notes?: string;
}

/** `opened` means that the system's editor was shown and does not report its outcome (Android). */
export type CalendarResult = 'saved' | 'opened' | 'cancelled' | 'denied';

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** The phone's capabilities that cannot load in a browser or in Jest. */
export interface Device {
  /** Origin of the server, without the `/api/v1` prefix. */
  apiUrl: string;
  secureStore: SecureStore;
  push: PushService;
  /** An inline calendar on iOS, and a dialog that opens on mount on Android. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Calls `listener` with the current state and after each change. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Reports the path and query of each link that opens the app, including the one at launch. */
  subscribeToLinks(listener: (path: string) => void): Unsubscribe;
  /** `assetModule` is an imported `.onnx` file. Rejects if the runtime cannot load. */
  loadModel(assetModule: number): Promise<ModelSession>;
  addCalendarEvent(event: CalendarEvent): Promise<CalendarResult>;
  shareFile(file: TextFile): Promise<void>;
  /** Deletes the copies that `shareFile` left on the phone. */
  deleteSharedFiles(): void;
  /** Deletes a file that the camera, picker or manipulator left in the cache directory. */
  deleteTemporaryFile(uri: string): void;
  shareText(message: string): Promise<void>;
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
}
