// First, because it keeps the native DateTimeFormat that the polyfill replaces.
import './systemTimeZone';
// Hermes lacks plural rules and the zone offsets that @date-fns/tz reads. The polyfills are forced
// so that tests run the same code as a phone. They need the Intl.Locale polyfill only for a locale
// whose data is not loaded, so pass them only `en` or `en-US`.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';

import { i18n } from '@lingui/core';

import { messages } from './locales/en/messages';

i18n.loadAndActivate({ locale: 'en', messages });

export { i18n };
