import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { addPlace, NO_CIRCLE } from '@/features/preferences/editor/setForm';
import { ListingAreaChips } from '@/features/preferences/ListingAreaChips';
import type { PreferenceSet } from '@/features/preferences/queries';
import { EmptyState } from '@/ui';

import { Discoveries } from './Discoveries';
import { useAreaQuery } from './queries';
import { applySetChange, openSetEditor } from './setActions';

function OtherAreas({ set }: { set: PreferenceSet }) {
  return (
    <ListingAreaChips
      onSelect={(place) => applySetChange(set, addPlace({ zips: [], ...NO_CIRCLE }, place))}
    />
  );
}

export function NoListings({ set }: { set: PreferenceSet }) {
  const { t } = useLingui();
  return (
    <View>
      <EmptyState
        icon="map-outline"
        title={t`No listings in this area`}
        message={t`Nothing is for sale here right now. Try a wider area or another place.`}
        action={{ label: t`Change area`, onPress: () => openSetEditor(set.id) }}
      />
      <OtherAreas set={set} />
    </View>
  );
}

export function NoMatches({ set }: { set: PreferenceSet }) {
  const { t } = useLingui();
  const isAreaEmpty = useAreaQuery(set.id, false).data?.pages[0]?.totalCount === 0;
  return (
    <View>
      <EmptyState
        icon="sparkles-outline"
        title={set.alertsOn ? t`No matches yet — we’ll notify you` : t`No matches yet`}
        message={
          isAreaEmpty
            ? t`Nothing is for sale in this area right now.`
            : t`No home here fits everything yet. A small change can open up more.`
        }
        action={{ label: t`Edit this set`, onPress: () => openSetEditor(set.id) }}
      />
      {isAreaEmpty ? <OtherAreas set={set} /> : <Discoveries set={set} />}
    </View>
  );
}
