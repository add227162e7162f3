import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { formatPhone } from '@/lib';
import { useCurrentUser } from '@/session';
import { Avatar, Badge, Card, Icon, Text } from '@/ui';

/** In points of unscaled text. A narrower window has no room for a long name beside the avatar. */
const MIN_ROW_WIDTH = 360;
const MAX_FONT_SCALE = 1.35;

export function ProfileCard() {
  const { t } = useLingui();
  const user = useCurrentUser();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_ROW_WIDTH;
  const roleLabels = { buyer: t`Buyer`, agent: t`Agent`, operator: t`Dormer staff` };

  return (
    <Card
      accessibilityHint={t`Opens your account`}
      onPress={() => router.push('/account')}
      className={`items-center ${isStacked ? 'gap-3' : 'flex-row gap-4'}`}
    >
      <Avatar name={user.displayName} size={64} />
      <View className={`gap-0.5 ${isStacked ? 'items-center self-stretch' : 'flex-1 items-start'}`}>
        <Text
          variant="title3"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={isStacked ? 'text-center' : ''}
        >
          {user.displayName}
        </Text>
        <Text variant="subhead" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatPhone(user.phone)}
        </Text>
        <Badge label={roleLabels[user.role]} tone="accent" className="mt-1" />
      </View>
      {!isStacked && <Icon name="chevron-forward" size={18} color="muted" />}
    </Card>
  );
}
