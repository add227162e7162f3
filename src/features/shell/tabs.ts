import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { User } from '@/session';
import type { IconName } from '@/ui';

export interface TabDefinition {
  name: string;
  label: MessageDescriptor;
  /** The filled glyph. An inactive tab shows its `-outline` variant. */
  icon: IconName;
  roles: User['role'][];
}

/** In the dock's order. */
export const tabs: TabDefinition[] = [
  { name: 'home', label: msg`Home`, icon: 'home', roles: ['buyer'] },
  { name: 'saved', label: msg`Saved`, icon: 'heart', roles: ['buyer'] },
  { name: 'activity', label: msg`Activity`, icon: 'calendar', roles: ['buyer'] },
  { name: 'pipeline', label: msg`Pipeline`, icon: 'people', roles: ['agent'] },
  { name: 'schedule', label: msg`Schedule`, icon: 'calendar', roles: ['agent'] },
  { name: 'admin', label: msg`Admin`, icon: 'shield-checkmark', roles: ['operator'] },
  { name: 'messages', label: msg`Messages`, icon: 'chatbubble', roles: ['buyer', 'agent'] },
  { name: 'inbox', label: msg`Inbox`, icon: 'notifications', roles: ['agent', 'operator'] },
  { name: 'profile', label: msg`Profile`, icon: 'person', roles: ['buyer'] },
  { name: 'settings', label: msg`Settings`, icon: 'settings', roles: ['agent', 'operator'] },
];
