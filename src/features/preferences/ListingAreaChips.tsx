import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { searchPlaces, type Place } from '@/features/places';
import { Chip, ChipRow, Text } from '@/ui';

import { useListingAreasQuery } from './queries';

const MAX_CHIP_COUNT = 6;

/** The cities with the most listings, for a buyer who has no area or one without homes. */
export function ListingAreaChips({ onSelect }: { onSelect: (place: Place) => void }) {
  const { t } = useLingui();
  const areas = useListingAreasQuery().data ?? [];
  if (areas.length === 0) return null;

  function selectArea(name: string): void {
    const [place] = searchPlaces(name);
    if (place) onSelect(place);
  }

  return (
    <View className="gap-1">
      <Text variant="subhead" weight="medium" color="secondary">
        {t`Places with homes for sale now`}
      </Text>
      <ChipRow>
        {areas.slice(0, MAX_CHIP_COUNT).map(({ city, state }) => {
          const name = `${city}, ${state}`;
          return (
            <Chip
              key={name}
              icon="location-outline"
              label={name}
              onPress={() => selectArea(name)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}
