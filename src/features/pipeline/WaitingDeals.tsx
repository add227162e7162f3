import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { useWaitingCounts } from '@/features/schedule/useWaitingCounts';
import { Icon, Text, Touchable, useIsLargeText, type IconName } from '@/ui';

interface WaitingTileProps {
  icon: IconName;
  label: string;
  scheduleTab: 'showings' | 'offers';
}

function WaitingTile({ icon, label, scheduleTab }: WaitingTileProps) {
  const { t } = useLingui();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      accessibilityLabel={t`Your turn: ${label}`}
      onPress={() => router.navigate({ pathname: '/schedule', params: { tab: scheduleTab } })}
      className={`min-h-14 flex-row items-center gap-2.5 rounded-lg bg-accent-tint px-3 py-2 ${isLargeText ? '' : 'flex-1'}`}
    >
      <Icon name={icon} size={20} color="accentText" />
      <View className="flex-1">
        <Text variant="caption" color="accentText">{t`Your turn`}</Text>
        <Text variant="callout" weight="semibold" color="accentText">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A badge goes once the agent has looked. These counts stay until the agent has acted. */
export function WaitingDeals() {
  const isLargeText = useIsLargeText();
  const { showingCount, offerCount, totalCount } = useWaitingCounts();
  if (totalCount === 0) return null;

  return (
    <View className={`gap-2 pb-3 ${isLargeText ? '' : 'flex-row'}`}>
      {showingCount > 0 && (
        <WaitingTile
          icon="calendar"
          scheduleTab="showings"
          label={plural(showingCount, {
            one: '# showing',
            other: '# showings',
          })}
        />
      )}
      {offerCount > 0 && (
        <WaitingTile
          icon="pricetag"
          scheduleTab="offers"
          label={plural(offerCount, {
            one: '# offer',
            other: '# offers',
          })}
        />
      )}
    </View>
  );
}
