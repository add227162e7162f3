import type { MessageDescriptor } from '@lingui/core';

export interface LegalDocument {
  title: MessageDescriptor;
  summary: MessageDescriptor;
  sections: { title: MessageDescriptor; points: MessageDescriptor[] }[];
}
