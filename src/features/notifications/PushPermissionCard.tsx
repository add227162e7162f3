import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { getDevice } from '@/device';
import { useCurrentUser } from '@/session';
import { defineAccountValue, useStoredValue } from '@/storage';
import { Button, Card, IconCircle, Text, useIsLargeText } from '@/ui';

import { requestPushPermission, usePushPermission } from './pushPermission';

const storedDismissal = defineAccountValue<boolean>('pushPromptDismissed');

interface PushPermissionCardProps {
  /** Adds "Not now", which hides every dismissible card. */
  dismissible?: boolean;
  className?: string;
}

/** Asks for push permission, or leads to Settings if it was denied. Hidden once it is granted. */
export function PushPermissionCard({
  dismissible = false,
  className = '',
}: PushPermissionCardProps) {
  const { t } = useLingui();
  const { role } = useCurrentUser();
  const permission = usePushPermission();
  const isLargeText = useIsLargeText();
  const isDismissed = useStoredValue(storedDismissal) && dismissible;
  if (!permission || permission === 'granted' || isDismissed) return null;

  const isDenied = permission === 'denied';
  const reasons = {
    buyer: t`Hear right away about new matches, price drops and your agent’s replies.`,
    agent: t`Hear right away when a client writes, requests a showing or starts an offer.`,
    operator: t`Hear right away when an agent or a report needs review.`,
  };

  return (
    <Card className={`gap-3 ${className}`}>
      <View className="flex-row gap-3">
        {!isLargeText && (
          <IconCircle
            name={isDenied ? 'notifications-off' : 'notifications'}
            tone={isDenied ? 'neutral' : 'accent'}
          />
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong">
            {isDenied ? t`Notifications are off` : t`Be the first to know`}
          </Text>
          <Text variant="subhead" color="secondary">
            {isDenied
              ? t`Alerts still arrive in your inbox. To get them on your lock screen, allow notifications in Settings.`
              : reasons[role]}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2">
        {dismissible && (
          <Button
            label={t`Not now`}
            variant="text"
            size="small"
            onPress={() => storedDismissal.set(true)}
          />
        )}
        <Button
          label={isDenied ? t`Open Settings` : t`Turn on alerts`}
          variant="tinted"
          size="small"
          onPress={isDenied ? () => getDevice().openSettings() : requestPushPermission}
        />
      </View>
    </Card>
  );
}
