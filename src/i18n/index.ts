import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { i18n } from '@lingui/core';

import { messages } from './locales/en/messages';

i18n.loadAndActivate({ locale: 'en', messages });

export { i18n };
