import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Schemas } from '@/api';
import type { IconName, Tone } from '@/ui';

import type { ClientBadge } from './queries';

interface Appearance {
  label: MessageDescriptor;
  icon: IconName;
  tone: Tone;
}

/** The most urgent first. */
export const BADGE_ORDER: ClientBadge[] = ['showings', 'offers', 'letter', 'preferences'];

export const badgeAppearances: Record<ClientBadge, Appearance> = {
  showings: { label: msg`Showing`, icon: 'calendar', tone: 'warning' },
  offers: { label: msg`Offer`, icon: 'pricetag', tone: 'success' },
  letter: { label: msg`Letter`, icon: 'document-text', tone: 'accent' },
  preferences: { label: msg`Preferences`, icon: 'options', tone: 'accent' },
};

export const messageAppearance: Appearance = {
  label: msg`Message`,
  icon: 'chatbubble',
  tone: 'accent',
};

export const activityAppearances: Record<Schemas['ActivityKind'], Appearance> = {
  linked: { label: msg`Became your client`, icon: 'person-add', tone: 'success' },
  opened: { label: msg`Opened a home`, icon: 'eye', tone: 'neutral' },
  viewFirst: { label: msg`Added to View first`, icon: 'star', tone: 'warning' },
  saved: { label: msg`Saved a home`, icon: 'heart', tone: 'accent' },
  dismissed: { label: msg`Dismissed a home`, icon: 'close', tone: 'neutral' },
  preferencesChanged: { label: msg`Changed preferences`, icon: 'options', tone: 'accent' },
  showingRequested: { label: msg`Requested a showing`, icon: 'calendar', tone: 'warning' },
  showingCancelled: { label: msg`Canceled a showing`, icon: 'calendar', tone: 'danger' },
  offerStarted: { label: msg`Started an offer`, icon: 'pricetag', tone: 'success' },
  offerSubmitted: { label: msg`Submitted an offer`, icon: 'pricetag', tone: 'success' },
  offerWithdrawn: { label: msg`Withdrew an offer`, icon: 'pricetag', tone: 'danger' },
  letterUploaded: { label: msg`Added an approval letter`, icon: 'document-text', tone: 'accent' },
  messageSent: { label: msg`Sent you a message`, icon: 'chatbubble', tone: 'accent' },
};
