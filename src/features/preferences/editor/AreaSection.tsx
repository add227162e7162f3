import { useLingui } from '@lingui/react/macro';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { CircleEditor, type SearchCircle } from '@/features/map';
import { findNearestZip, findZipPlace, PlaceSearch, type Place } from '@/features/places';
import { Button, Chip, ChipRow, Notice } from '@/ui';

import { describeCircle } from '../labels';
import { ListingAreaChips } from '../ListingAreaChips';
import type { SetValues } from '../queries';
import { EditorSection } from './EditorSection';
import { addPlace, hasArea, MAX_NAME_LENGTH, NO_CIRCLE, type AreaValues } from './setForm';

const INITIAL_RADIUS_MI = 3;

interface AreaSectionProps {
  form: UseFormReturn<SetValues>;
  hasNoListings: boolean;
  onPlaceTextChange: (text: string) => void;
}

function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }) {
  const { t } = useLingui();
  return (
    <Chip
      label={label}
      accessibilityLabel={t`Remove ${label}`}
      icon="location"
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

export function AreaSection({ form, hasNoListings, onPlaceTextChange }: AreaSectionProps) {
  const { t } = useLingui();
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control, name: 'zips' });
  const [zips, centerLat, centerLng, radiusMi, areaLabel] = useWatch({
    control,
    name: ['zips', 'centerLat', 'centerLng', 'radiusMi', 'areaLabel'],
  });
  const area = { zips, centerLat, centerLng, radiusMi, areaLabel };

  function setArea(next: AreaValues): void {
    form.setValue('centerLat', next.centerLat, { shouldDirty: true });
    form.setValue('centerLng', next.centerLng, { shouldDirty: true });
    form.setValue('radiusMi', next.radiusMi, { shouldDirty: true });
    form.setValue('areaLabel', next.areaLabel);
    form.setValue('zips', next.zips, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function selectPlace(place: Place): void {
    setArea(addPlace(area, place));
    if (form.getValues('name') !== '') return;
    form.setValue('name', place.label.slice(0, MAX_NAME_LENGTH), { shouldValidate: isSubmitted });
  }

  function setCircle(circle: SearchCircle): void {
    const hasMoved = circle.centerLat !== centerLat || circle.centerLng !== centerLng;
    const centerLabel = findNearestZip(circle.centerLat, circle.centerLng)?.detail ?? null;
    setArea({ zips, ...circle, areaLabel: hasMoved ? centerLabel : areaLabel });
  }

  function drawCircle(): void {
    const center = findZipPlace(zips[0] ?? '')?.center;
    if (!center) return;
    setCircle({ centerLat: center.lat, centerLng: center.lng, radiusMi: INITIAL_RADIUS_MI });
  }

  return (
    <EditorSection title={t`Where`}>
      {hasArea(area) && (
        <ChipRow>
          {radiusMi !== null && (
            <RemovableChip
              label={describeCircle(radiusMi, areaLabel)}
              onRemove={() => setArea({ zips, ...NO_CIRCLE })}
            />
          )}
          {zips.map((zip) => (
            <RemovableChip
              key={zip}
              label={zip}
              onRemove={() => setArea({ ...area, zips: zips.filter((other) => other !== zip) })}
            />
          ))}
        </ChipRow>
      )}
      {hasArea(area) && hasNoListings && (
        <>
          <Notice tone="warning" message={t`No homes are listed in this area right now.`} />
          <ListingAreaChips
            onSelect={(place) => setArea(addPlace({ zips: [], ...NO_CIRCLE }, place))}
          />
        </>
      )}
      {centerLat !== null && centerLng !== null && radiusMi !== null && (
        <CircleEditor value={{ centerLat, centerLng, radiusMi }} onChange={setCircle} />
      )}
      <PlaceSearch
        label={hasArea(area) ? t`Add another city or ZIP` : undefined}
        error={errors.zips?.message}
        showsMyLocation={!hasArea(area)}
        onTextChange={onPlaceTextChange}
        onSelect={selectPlace}
      />
      {zips.length > 0 && radiusMi === null && (
        <Button
          label={t`Draw a circle on the map`}
          icon="map-outline"
          variant="tinted"
          className="-mt-3"
          onPress={drawCircle}
        />
      )}
    </EditorSection>
  );
}
