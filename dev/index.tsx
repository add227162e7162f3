import '@expo/metro-runtime';

import { registerApp } from '../src/registerApp';
import { previewDevice } from './device/previewDevice';

document.head.insertAdjacentHTML(
  'beforeend',
  `<style>
    /* On a phone, a multiline input starts at one line and grows with its text. */
    textarea { field-sizing: content }
    /* On a phone, a covered screen keeps its layout, and so its lists keep their position. */
    [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden }
    /* react-native-web ignores a Switch's thumbColor while it is on. */
    div:has(+ input[role='switch']) { background: #fff !important }
  </style>`,
);

registerApp(previewDevice);
