import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Schemas } from '@/api';

export const conductReasonLabels: Record<Schemas['ConductReason'], MessageDescriptor> = {
  harassment: msg`Harassment`,
  discrimination: msg`Discrimination`,
  scam: msg`Scam or fraud`,
  spam: msg`Spam`,
  other: msg`Something else`,
};
