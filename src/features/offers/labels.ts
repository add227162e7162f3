import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Schemas } from '@/api';

export const financingLabels: Record<Schemas['Financing'], MessageDescriptor> = {
  conventional: msg`Conventional`,
  FHA: msg`FHA`,
  VA: msg`VA`,
  cash: msg`Cash`,
  other: msg`Other`,
};

export const contingencyLabels: Record<
  Schemas['Contingency'],
  { name: MessageDescriptor; description: MessageDescriptor }
> = {
  inspection: { name: msg`Inspection`, description: msg`An inspection finds problems` },
  appraisal: { name: msg`Appraisal`, description: msg`The home appraises below the price` },
  financing: { name: msg`Financing`, description: msg`The loan falls through` },
  title: { name: msg`Title`, description: msg`The title has liens or claims` },
  attorneyReview: {
    name: msg`Attorney review`,
    description: msg`Your attorney objects to the terms`,
  },
  homeSale: { name: msg`Home sale`, description: msg`Your current home doesn’t sell` },
};
