import type { MessageDescriptor } from '@lingui/core';

import type { Schemas } from '@/api';
import type { Tone } from '@/ui';

export const MAX_NOTE_LENGTH = 1000;

export type Showing = Schemas['ShowingResponse'];
export type Offer = Schemas['OfferResponse'];
export type Deal = Showing | Offer;
export type Property = Schemas['PropertySummary'];

export interface StatusStyle {
  label: MessageDescriptor;
  tone: Tone;
}

/** What happens next, and whether the viewer is the one to act. */
export interface NextStep {
  text: string;
  isViewersTurn: boolean;
}
