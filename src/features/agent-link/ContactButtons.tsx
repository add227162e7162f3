import { useLingui } from '@lingui/react/macro';
import { Linking } from 'react-native';

import { formatPhone } from '@/lib';
import { IconButton, showToast } from '@/ui';

interface ContactButtonsProps {
  name: string;
  phone: string;
  email: string | null;
}

/** Opens the dialer or the mail app. A device without one is shown the number or address. */
export function ContactButtons({ name, phone, email }: ContactButtonsProps) {
  const { t } = useLingui();

  function openContact(url: string, contact: string) {
    Linking.openURL(url).catch(() =>
      showToast({ message: t`You can reach ${name} at ${contact}`, tone: 'neutral' }),
    );
  }

  return (
    <>
      <IconButton
        icon="call-outline"
        label={t`Call ${name}`}
        variant="surface"
        onPress={() => openContact(`tel:${phone}`, formatPhone(phone))}
      />
      {email ? (
        <IconButton
          icon="mail-outline"
          label={t`Email ${name}`}
          variant="surface"
          onPress={() =>
            openContact(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`, email)
          }
        />
      ) : null}
    </>
  );
}
