import { useLingui } from '@lingui/react/macro';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';

import type { Schemas } from '@/api';
import type { PreferenceSet } from '@/features/preferences/queries';
import { PropertyTile } from '@/features/property-card';
import { featureLabels } from '@/features/property/labels';
import { BarTextScale, GroupedList, GroupedRow, Section, Text } from '@/ui';

import { useDiscoveriesQuery } from './queries';
import { applySetChange } from './setActions';
import { describeSuggestion } from './suggestions';

interface NearMissTileProps {
  match: Schemas['MatchItem'];
  setId: string;
}

const NearMissTile = memo(function NearMissTile({ match, setId }: NearMissTileProps) {
  const { t } = useLingui();
  const features = match.explanation.mustHavesMissed.map((feature) => t(featureLabels[feature]));
  const missing = features.join(', ');
  return <PropertyTile property={match.property} setId={setId} note={t`Missing: ${missing}`} />;
});

/** Homes that miss one must-have, and edits of the set that would find more. */
export function Discoveries({ set }: { set: PreferenceSet }) {
  const { t } = useLingui();
  const { worthALook = [], suggestions = [] } = useDiscoveriesQuery(set.id).data ?? {};
  const nearMisses = worthALook.filter((match) => match.triageState !== 'dismissed');

  return (
    <View>
      {nearMisses.length > 0 && (
        <Section
          title={t`Worth a look`}
          subtitle={t`Each misses just one of your must-haves`}
          className="pb-4 pt-2"
        >
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            className="-mx-4"
            contentContainerClassName="gap-3 px-4 pb-2"
          >
            {nearMisses.map((match) => (
              <NearMissTile key={match.property.id} match={match} setId={set.id} />
            ))}
          </ScrollView>
        </Section>
      )}
      {suggestions.length > 0 && (
        <Section title={t`Widen your search`} className="pb-6 pt-2">
          <GroupedList>
            {suggestions.map((suggestion) => {
              const { title, condition, values } = describeSuggestion(set, suggestion);
              return (
                <GroupedRow
                  key={condition}
                  title={title}
                  subtitle={condition}
                  trailing={
                    <BarTextScale>
                      <Text variant="subhead" weight="semibold" color="accentText">
                        {t`Apply`}
                      </Text>
                    </BarTextScale>
                  }
                  onPress={() => applySetChange(set, values)}
                />
              );
            })}
          </GroupedList>
        </Section>
      )}
    </View>
  );
}
