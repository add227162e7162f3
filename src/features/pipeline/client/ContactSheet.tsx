import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { ContactButtons } from '@/features/agent-link/ContactButtons';
import { formatDate, formatPhone } from '@/lib';
import { Badge, Sheet, Text } from '@/ui';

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
      <View className="flex-row items-center gap-2 pb-2">
        <View className="flex-1 gap-1">
          <Text variant="bodyStrong" selectable>
            {formatPhone(phone)}
          </Text>
          <Badge
            label={t`Phone verified`}
            tone="success"
            icon="shield-checkmark"
            className="mb-1 self-start"
          />
          {email ? (
            <Text variant="subhead" color="secondary" selectable>
              {email}
            </Text>
          ) : null}
        </View>
        <ContactButtons name={displayName} phone={phone} email={email} />
      </View>
    </Sheet>
  );
}
