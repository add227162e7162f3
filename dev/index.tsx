import '@expo/metro-runtime';

import { registerApp } from '../src/registerApp';
import { previewDevice } from './device/previewDevice';
import { emulatePhoneLayout } from './phoneLayout';

emulatePhoneLayout();
registerApp(previewDevice);
