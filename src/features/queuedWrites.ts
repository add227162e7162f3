// Routes load lazily, but the queue replays at startup: import every `defineWrite` module here.
import './messages/queuedWrites';
import './notifications/queuedWrites';
import './settings/queuedWrites';
import './onboarding/queuedWrites';
import './preferences/queuedWrites';
import './triage/queuedWrites';
import './property/queuedWrites';
import './offers/queuedWrites';
