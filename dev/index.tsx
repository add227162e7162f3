import '@expo/metro-runtime';

import { registerApp } from '../src/registerApp';
import { previewDevice } from './device/previewDevice';

registerApp(previewDevice);
