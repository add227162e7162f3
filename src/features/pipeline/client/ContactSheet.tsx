import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { openDialer, openMailComposer } from '@/features/agent-link/contact';
import { formatDate, formatPhone } from '@/lib';
import { Badge, Button, Sheet, Text } from '@/ui';

import type { Client } from '../queries';

interface ContactSheetProps {
  client: Client;
  visible: boolean;
  onClose: () => void;
}

export function ContactSheet({ client, ...sheetProps }: ContactSheetProps) {
  const { t } = useLingui();
  const { displayName, phone, email } = client;
  const date = formatDate(client.since);
  return (
    <Sheet
      title={displayName}
      subtitle={
        client.source === 'code'
          ? t`Linked with your code on ${date}`
          : t`Chose you as a premium agent on ${date}`
      }
      {...sheetProps}
    >
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Text variant="title3" selectable>
          {formatPhone(phone)}
        </Text>
        <Badge label={t`Phone verified`} tone="success" icon="shield-checkmark" />
      </View>
      {email ? (
        <Text color="secondary" selectable numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-2 pt-2">
        <Button
          label={t`Call`}
          accessibilityLabel={t`Call ${displayName}`}
          icon="call-outline"
          className="grow"
          onPress={() => openDialer(displayName, phone)}
        />
        {email ? (
          <Button
            label={t`Email`}
            accessibilityLabel={t`Email ${displayName}`}
            icon="mail-outline"
            variant="secondary"
            className="grow"
            onPress={() => openMailComposer(displayName, email)}
          />
        ) : null}
      </View>
    </Sheet>
  );
}
