import { useLingui } from '@lingui/react/macro';

import { MapCredits } from '@/features/map/MapCredits';
import { GroupedList, GroupedRow, Screen, ScrollBody, Section } from '@/ui';

const libraries = [
  { names: 'DM Sans', license: 'SIL Open Font License 1.1' },
  { names: 'React Native, Expo, ONNX Runtime, Ionicons', license: 'MIT' },
  { names: 'TanStack Query, Socket.IO, NativeWind, Lingui', license: 'MIT' },
  { names: 'GloVe word vectors, Stanford NLP', license: 'PDDL 1.0' },
  { names: 'Leaflet', license: 'BSD 2-Clause' },
  { names: 'Protomaps, PMTiles', license: 'BSD 3-Clause' },
];

export function CreditsScreen() {
  const { t } = useLingui();
  return (
    <Screen title={t`Credits and licenses`}>
      <ScrollBody>
        <Section title={t`Maps and places`}>
          <MapCredits />
        </Section>
        <Section title={t`Type, icons and software`}>
          <GroupedList
            footer={t`Each listing names the office that supplied its details and photos.`}
          >
            {libraries.map(({ names, license }) => (
              <GroupedRow key={names} title={names} subtitle={license} />
            ))}
          </GroupedList>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
