import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import type { Schemas } from '@/api';
import { PinMap } from '@/features/map';
import { GroupedList, GroupedRow, Section, type IconName } from '@/ui';

import type { PropertyDetail } from '../queries';

const placeKinds: Record<Schemas['NearbyPlaceKind'], { label: MessageDescriptor; icon: IconName }> =
  {
    station: { label: msg`Train station`, icon: 'train-outline' },
    park: { label: msg`Park`, icon: 'leaf-outline' },
    college: { label: msg`College`, icon: 'school-outline' },
    museum: { label: msg`Museum`, icon: 'color-palette-outline' },
    stadium: { label: msg`Stadium`, icon: 'baseball-outline' },
    town: { label: msg`Town center`, icon: 'business-outline' },
    airport: { label: msg`Airport`, icon: 'airplane-outline' },
  };

export function LocationSection({ detail }: { detail: PropertyDetail }) {
  const { t } = useLingui();
  const { lat, lng, nearbyPlaces, schools, isAddressWithheld } = detail;
  const hasPin = lat !== null && lng !== null;
  const hasPlaces = nearbyPlaces.length + schools.length > 0;
  if (!hasPin && !hasPlaces) return null;

  return (
    <Section
      title={t`Location`}
      subtitle={
        isAddressWithheld && hasPin
          ? t`The seller keeps the address private, so the pin is approximate.`
          : undefined
      }
    >
      {hasPin && <PinMap lat={lat} lng={lng} />}
      {hasPlaces && (
        <GroupedList footer={nearbyPlaces.length > 0 ? t`Distances are in a straight line.` : ''}>
          {nearbyPlaces.map(({ kind, name, distanceMi }, index) => {
            const miles = Math.max(distanceMi, 0.1).toFixed(1);
            return (
              <GroupedRow
                key={index}
                icon={placeKinds[kind].icon}
                title={name}
                subtitle={t(placeKinds[kind].label)}
                value={t`${miles} mi`}
              />
            );
          })}
          {schools.map((name) => (
            <GroupedRow
              key={name}
              icon="library-outline"
              title={name}
              subtitle={t`School named in the listing`}
            />
          ))}
        </GroupedList>
      )}
    </Section>
  );
}
