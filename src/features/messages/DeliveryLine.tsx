import { useLingui } from '@lingui/react/macro';
import { randomUUID } from 'expo-crypto';
import { View } from 'react-native';

import { useIsOffline } from '@/api';
import { formatTime } from '@/lib';
import { describeRefusedWrite, discardWrite, type QueuedWrite } from '@/offline';
import { Button, Icon, Text, type IconName } from '@/ui';

import type { Bubble } from './bubbles';
import { messageWrite, type OutgoingMessage } from './queuedWrites';

function FailedDelivery({ write }: { write: QueuedWrite<OutgoingMessage> }) {
  const { t } = useLingui();
  const { reason } = describeRefusedWrite(write);

  function resendMessage() {
    discardWrite(write.id);
    messageWrite.enqueue({ ...write.payload, id: randomUUID() });
  }

  return (
    <View className="max-w-[80%] items-end">
      <Text variant="caption" color="danger" role="alert" className="px-1 text-right">
        {t`Not sent. ${reason}`}
      </Text>
      <View className="-mr-2 flex-row flex-wrap justify-end">
        <Button
          label={t`Delete`}
          variant="dangerText"
          size="small"
          onPress={() => discardWrite(write.id)}
        />
        <Button label={t`Try again`} variant="text" size="small" onPress={resendMessage} />
      </View>
    </View>
  );
}

const STATE_ICONS: Partial<Record<Bubble['state'], IconName>> = {
  pending: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
};

/** The time and delivery state below a group of bubbles. */
export function DeliveryLine({ bubble: { state, at, write } }: { bubble: Bubble }) {
  const { t } = useLingui();
  const isOffline = useIsOffline();
  if (write?.refusal) return <FailedDelivery write={write} />;

  const time = formatTime(at);
  const labels: Partial<Record<Bubble['state'], string>> = {
    pending: isOffline ? t`Sends when you’re back online` : t`Sending…`,
    sent: t`${time} · Sent`,
    read: t`${time} · Read`,
  };
  const icon = STATE_ICONS[state];
  return (
    <View className="flex-row items-center gap-1 px-1">
      <Text variant="caption" color="muted" className="shrink">
        {labels[state] ?? time}
      </Text>
      {icon && <Icon name={icon} size={14} color={state === 'read' ? 'accentText' : 'muted'} />}
    </View>
  );
}
