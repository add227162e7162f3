import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Schemas } from '@/api';
import type { ColorName } from '@/theme';
import type { IconName } from '@/ui';

export type TriageState = Schemas['TriageState'];

export const TRIAGE_STATES = ['viewFirst', 'saved', 'dismissed'] as const;

export const triageLabels: Record<TriageState, MessageDescriptor> = {
  viewFirst: msg`View first`,
  saved: msg`Saved`,
  dismissed: msg`Dismissed`,
};

export const triageActionLabels: Record<TriageState, MessageDescriptor> = {
  viewFirst: msg`View first`,
  saved: msg`Save for later`,
  dismissed: msg`Dismiss`,
};

interface TriageAppearance {
  icon: IconName;
  selectedIcon: IconName;
  selectedColor: ColorName;
}

export const triageAppearances: Record<TriageState, TriageAppearance> = {
  viewFirst: { icon: 'star-outline', selectedIcon: 'star', selectedColor: 'accentText' },
  saved: { icon: 'heart-outline', selectedIcon: 'heart', selectedColor: 'danger' },
  dismissed: { icon: 'eye-off-outline', selectedIcon: 'eye-off', selectedColor: 'primary' },
};
