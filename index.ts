import '@expo/metro-runtime';

import { nativeDevice } from './src/device/native/nativeDevice';
import { registerApp } from './src/registerApp';

registerApp(nativeDevice);
