import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { usePropertyQuery } from '@/features/property/queries';
import { PropertyRow, PropertyRowSkeletons } from '@/features/property-card';
import { SaveButton } from '@/features/triage';
import { shadows } from '@/theme';
import { Chip, IconButton, SkeletonPulse, useIsLargeText } from '@/ui';

import type { ListedHome } from './homePins';
import { MapErrorMessage } from './MapStatus';

interface SelectedHomeCardProps {
  propertyId: string;
  setId: string;
  /** The home's entry in the list, if that page is loaded. */
  listedHome: ListedHome | undefined;
  /** The homes that share this pin's position, including this one. */
  buildingPropertyIds: string[];
  onSelect: (propertyId: string | null) => void;
}

export function SelectedHomeCard({
  propertyId,
  setId,
  listedHome,
  buildingPropertyIds,
  onSelect,
}: SelectedHomeCardProps) {
  const { t } = useLingui();
  const isLargeText = useIsLargeText();
  const { data, error, refetch } = usePropertyQuery(propertyId);
  const property = data ?? listedHome?.property;
  const homeCount = buildingPropertyIds.length;
  const position = buildingPropertyIds.indexOf(propertyId) + 1;

  if (!property && error) return <MapErrorMessage error={error} onRetry={refetch} />;
  return (
    <View pointerEvents="box-none" className="gap-1">
      {homeCount > 1 && (
        <View pointerEvents="box-none" className="flex-row justify-end">
          <Chip
            label={t`${position} of ${homeCount} in this building`}
            trailingIcon="chevron-forward"
            onPress={() => onSelect(buildingPropertyIds[position % homeCount] ?? null)}
          />
        </View>
      )}
      <View className="rounded-lg" style={shadows.floating}>
        {property ? (
          <PropertyRow
            property={property}
            score={listedHome?.score}
            setId={setId}
            // With large text, a photo would make the card cover the map.
            showsPhoto={!isLargeText}
            trailing={
              <View className="justify-between self-stretch py-1">
                <IconButton
                  icon="close"
                  label={t`Close preview`}
                  color="muted"
                  onPress={() => onSelect(null)}
                />
                <SaveButton property={property} setId={setId} />
              </View>
            }
          />
        ) : (
          <SkeletonPulse>
            <PropertyRowSkeletons count={1} />
          </SkeletonPulse>
        )}
      </View>
    </View>
  );
}
