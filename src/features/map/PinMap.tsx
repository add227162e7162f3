import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { Coordinates } from '@/features/places';
import { addAlpha, shadows, useTheme } from '@/theme';
import { Icon } from '@/ui';

import { createPointBounds } from './geometry';
import { MapAttribution } from './MapAttribution';
import { MapView } from './MapView';

/** A static map with one home at its center. */
export function PinMap({ lat, lng }: Coordinates) {
  const { t } = useLingui();
  const { colors } = useTheme();

  return (
    <View className="h-52 overflow-hidden rounded-xl">
      <MapView isStatic focus={createPointBounds({ lat, lng })} />
      <View
        accessible
        role="img"
        accessibilityLabel={t`Map of the area around this home`}
        className="flex-1 items-center justify-center"
      >
        <View
          className="rounded-full p-3"
          style={{ backgroundColor: addAlpha(colors.accent, 0.18) }}
        >
          <View
            className="h-10 w-10 items-center justify-center rounded-full border-2 border-white bg-accent"
            style={shadows.thumb}
          >
            <Icon name="home" size={18} color="white" />
          </View>
        </View>
      </View>
      <MapAttribution />
    </View>
  );
}
