import '@expo/metro-runtime';

import { registerApp } from '../src/registerApp';
import { previewDevice } from './device/previewDevice';

// On a phone, a multiline input starts at one line and grows with its text.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

registerApp(previewDevice);
