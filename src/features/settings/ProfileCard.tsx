import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { formatPhone } from '@/lib';
import { useCurrentUser } from '@/session';
import { Avatar, Badge, Card, Icon, Text } from '@/ui';

export function ProfileCard() {
  const { t } = useLingui();
  const user = useCurrentUser();
  const roleLabels = { buyer: t`Buyer`, agent: t`Agent`, operator: t`Dormer staff` };

  return (
    <Card
      accessibilityHint={t`Opens your account`}
      onPress={() => router.push('/account')}
      className="flex-row items-center gap-4"
    >
      <Avatar name={user.displayName} size={64} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="title3" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="subhead" color="secondary">
          {formatPhone(user.phone)}
        </Text>
        <Badge label={roleLabels[user.role]} tone="accent" className="mt-1" />
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
}
