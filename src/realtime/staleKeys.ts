import type { QueryKey } from '@tanstack/react-query';

/** The query key prefixes that each socket event makes stale. */
export const STALE_KEYS_BY_EVENT = {
  'message.new': [['threads']],
  'message.read': [['threads'], ['notifications']],
  'pref.changed': [['clients']],
  'showing.updated': [['showings'], ['clients']],
  'offer.updated': [['offers'], ['clients']],
  'notification.new': [['notifications'], ['clients']],
  'client.updated': [['clients']],
  'letter.updated': [['approval-letter'], ['clients']],
  'crm.updated': [['me', 'crm']],
  'link.updated': [
    ['agent-link'],
    ['clients'],
    ['threads'],
    ['showings'],
    ['offers'],
    ['approval-letter'],
    ['notifications'],
  ],
} satisfies Record<string, QueryKey[]>;

export type ServerEventName = keyof typeof STALE_KEYS_BY_EVENT;

/** Further prefixes for `notification.new`, by the notification's `kind`. */
export const STALE_KEYS_BY_NOTIFICATION_KIND: Record<string, QueryKey[]> = {
  letter: [['approval-letter']],
  agentStatus: [['me']],
  adminReview: [['admin']],
  listingUpdate: [['properties'], ['triage'], ['showings'], ['offers']],
};

/** Everything that an event could have changed while the socket was down. */
export const STALE_KEYS_AFTER_RECONNECT: QueryKey[] = [
  ...Object.values(STALE_KEYS_BY_EVENT).flat(),
  ...Object.values(STALE_KEYS_BY_NOTIFICATION_KIND).flat(),
];
