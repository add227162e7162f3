import { t } from '@lingui/core/macro';
import { Linking } from 'react-native';

import { formatPhone } from '@/lib';
import { showToast } from '@/ui';

/** A device without an app for `url` is shown `address` instead. */
function openContactUrl(url: string, name: string, address: string): void {
  Linking.openURL(url).catch(() =>
    showToast({ message: t`You can reach ${name} at ${address}`, tone: 'neutral' }),
  );
}

export function openDialer(name: string, phone: string): void {
  openContactUrl(`tel:${phone}`, name, formatPhone(phone));
}

export function openMailComposer(name: string, email: string): void {
  openContactUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`, name, email);
}
