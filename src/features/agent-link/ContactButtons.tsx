import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { IconButton } from '@/ui';

import { openDialer, openMailComposer } from './contact';

interface ContactButtonsProps {
  name: string;
  phone: string;
  email: string | null;
}

export function ContactButtons({ name, phone, email }: ContactButtonsProps) {
  const { t } = useLingui();

  return (
    <View className="flex-row gap-2">
      <IconButton
        icon="call-outline"
        label={t`Call ${name}`}
        variant="surface"
        onPress={() => openDialer(name, phone)}
      />
      {email ? (
        <IconButton
          icon="mail-outline"
          label={t`Email ${name}`}
          variant="surface"
          onPress={() => openMailComposer(name, email)}
        />
      ) : null}
    </View>
  );
}
