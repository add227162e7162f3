import { msg } from '@lingui/core/macro';

import type { ErrorMessages, Schemas } from '@/api';
import type { StatusStyle } from '@/features/deals/types';

export const letterStatuses: Record<Schemas['LetterState'], StatusStyle> = {
  uploaded: { label: msg`Uploaded`, tone: 'accent' },
  verified: { label: msg`Verified`, tone: 'success' },
  rejected: { label: msg`Rejected`, tone: 'danger' },
  expired: { label: msg`Expired`, tone: 'warning' },
};

export const letterErrorMessages: ErrorMessages = {
  image_unreadable: msg`We can’t read this image. Try a photo or a screenshot.`,
  image_too_many_pixels: msg`This image is too large. Try a photo or a screenshot.`,
  'imageData.string_too_long': msg`This image is too large. Try a photo or a screenshot.`,
  letter_changed: msg`Your client changed this letter after you opened it. Review the new one.`,
  letter_not_found: msg`This letter was removed.`,
  state_conflict: msg`This letter was already reviewed, or has expired.`,
};
