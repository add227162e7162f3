import { Trans } from '@lingui/react/macro';
import { View } from 'react-native';

import { useIsOffline } from '@/api';

import { Icon } from './Icon';
import { BarTextScale, Text } from './Text';

export function OfflineBanner() {
  if (!useIsOffline()) return null;
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-1.5 bg-warning-tint px-4 py-1.5"
    >
      <Icon name="cloud-offline-outline" size={15} color="warning" />
      <BarTextScale>
        <Text variant="footnote" weight="semibold" color="warning">
          <Trans>Offline</Trans>
        </Text>
      </BarTextScale>
    </View>
  );
}
