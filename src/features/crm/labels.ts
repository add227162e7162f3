import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { ErrorMessages, Schemas } from '@/api';
import type { StatusStyle } from '@/features/deals/types';
import type { IconName } from '@/ui';

export const eventStyles: Record<
  Schemas['CrmEvent'],
  { label: MessageDescriptor; icon: IconName }
> = {
  'lead.created': { label: msg`New lead`, icon: 'person-add-outline' },
  'preferences.changed': { label: msg`Preferences changed`, icon: 'options-outline' },
  'showing.requested': { label: msg`Showing requested`, icon: 'calendar-outline' },
  'offer.started': { label: msg`Offer started`, icon: 'pricetag-outline' },
};

export const deliveryStatuses: Record<Schemas['DeliveryState'], StatusStyle> = {
  pending: { label: msg`Sending`, tone: 'accent' },
  sent: { label: msg`Sent`, tone: 'success' },
  failed: { label: msg`Failed`, tone: 'danger' },
};

export const crmErrorMessages: ErrorMessages = {
  invalid_url: msg`Enter a web address, like https://crm.example.com/hooks.`,
  https_required: msg`The address must start with https://.`,
  address_not_allowed: msg`Use an address on the public internet.`,
  delivery_not_failed: msg`This event is already on its way.`,
};

export function describeFailure(cause: Schemas['FailureCause'], statusCode: number | null): string {
  const status = statusCode ?? '';
  return {
    invalidUrl: t`The address isn’t valid.`,
    httpsRequired: t`The address must start with https://.`,
    addressNotAllowed: t`The address isn’t on the public internet.`,
    hostNotFound: t`We couldn’t find that address. Check its spelling.`,
    connectionFailed: t`We couldn’t connect to your CRM.`,
    tlsFailed: t`We couldn’t make a secure connection. Check your CRM’s certificate.`,
    timeout: t`Your CRM didn’t answer within 10 seconds.`,
    redirect: t`Your CRM redirected us (${status}). Enter the final address.`,
    errorStatus: t`Your CRM answered with error ${status}.`,
    secretUnreadable: t`Enter your signing secret again.`,
  }[cause];
}
