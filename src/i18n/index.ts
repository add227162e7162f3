// Hermes lacks plural rules. The polyfill is forced so that tests run the same code as a phone. It
// needs the Intl.Locale polyfill only for a locale whose data is not loaded, so pass it only `en`.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { i18n } from '@lingui/core';

import { messages } from './locales/en/messages';

i18n.loadAndActivate({ locale: 'en', messages });

export { i18n };
