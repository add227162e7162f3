// Routes load lazily, but the queue replays at startup: import every `defineWrite` module here.
import './settings/queuedWrites';
