import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { formatRelativeTime, formatTime } from '@/lib';
import { Badge, Button, Card, IconCircle, showErrorToast, Text, useIsLargeText } from '@/ui';

import { crmErrorMessages, deliveryStatuses, describeFailure, eventStyles } from './labels';
import { useRetryDeliveryMutation, type CrmDelivery } from './queries';

export function DeliveryCard({
  delivery,
  maxAttempts,
}: {
  delivery: CrmDelivery;
  maxAttempts: number;
}) {
  const { t } = useLingui();
  const retryMutation = useRetryDeliveryMutation();
  const isLargeText = useIsLargeText();
  const rowClassName = isLargeText ? 'items-start gap-2' : 'flex-row items-center gap-3';
  const { id, state, attempts, lastError, nextAttemptAt } = delivery;
  const event = eventStyles[delivery.event];
  const status = deliveryStatuses[state];
  const time = nextAttemptAt ? formatTime(nextAttemptAt) : '';

  function retryDelivery() {
    retryMutation.mutate(id, {
      onError: (error) => showErrorToast(error, crmErrorMessages),
    });
  }

  return (
    <Card padded={false} className="gap-3 p-3">
      <View accessible className={rowClassName}>
        {!isLargeText && <IconCircle name={event.icon} size={40} tone="neutral" />}
        <View className="shrink grow">
          <Text variant="callout" weight="semibold">
            {t(event.label)}
          </Text>
          <Text variant="footnote" color="muted" numberOfLines={2}>
            {`${delivery.clientName} · ${formatRelativeTime(delivery.createdAt)}`}
          </Text>
        </View>
        <Badge label={t(status.label)} tone={status.tone} />
      </View>
      {lastError && attempts > 0 && (
        <View className={`rounded-md bg-recessed p-3 ${rowClassName}`}>
          <View accessible className="shrink grow gap-0.5">
            <Text variant="subhead">{describeFailure(lastError, delivery.lastStatusCode)}</Text>
            <Text variant="footnote" color="secondary">
              {state === 'failed'
                ? t`Stopped after ${attempts} attempts`
                : t`Attempt ${attempts} of ${maxAttempts}. Next at ${time}.`}
            </Text>
          </View>
          {state === 'failed' && (
            <Button
              label={t`Retry`}
              variant="secondary"
              size="small"
              loading={retryMutation.isPending && retryMutation.variables === id}
              onPress={retryDelivery}
            />
          )}
        </View>
      )}
    </Card>
  );
}
