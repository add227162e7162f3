import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { findZipPlace, PlaceSearch } from '@/features/places';
import { Chip, ChipRow } from '@/ui';

/** A city with more ZIP codes than this gets one chip for all of them. */
const MAX_CHIPS_PER_CITY = 8;

interface ZipGroup {
  label: string;
  zips: string[];
}

function groupZips(zips: string[]): ZipGroup[] {
  const zipsByCity = new Map<string, string[]>();
  for (const zip of zips) {
    const city = findZipPlace(zip)?.detail ?? zip;
    zipsByCity.set(city, [...(zipsByCity.get(city) ?? []), zip]);
  }
  return [...zipsByCity].flatMap(([city, cityZips]) => {
    const zipCount = cityZips.length;
    if (zipCount <= MAX_CHIPS_PER_CITY) return cityZips.map((zip) => ({ label: zip, zips: [zip] }));
    return [{ label: `${city} · ${plural(zipCount, { other: '# ZIPs' })}`, zips: cityZips }];
  });
}

interface ServiceAreaFieldProps {
  value: string[];
  onChange: (zips: string[]) => void;
  error?: string;
}

export function ServiceAreaField({ value, onChange, error }: ServiceAreaFieldProps) {
  const { t } = useLingui();
  return (
    <View>
      <PlaceSearch
        label={t`Where you work`}
        error={error}
        showsMyLocation={false}
        onSelect={(place) => onChange([...new Set([...value, ...place.zips])])}
      />
      <ChipRow>
        {groupZips(value).map(({ label, zips }) => (
          <Chip
            key={label}
            label={label}
            icon="location-outline"
            trailingIcon="close"
            accessibilityLabel={t`Remove ${label}`}
            onPress={() => onChange(value.filter((zip) => !zips.includes(zip)))}
          />
        ))}
      </ChipRow>
    </View>
  );
}
