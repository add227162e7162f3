import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { hasErrorCode } from '@/api';
import { SCREEN_MARGIN } from '@/theme';
import { BarTextScale, Button, useAndroidBack, useBottomClearance, useToastClearance } from '@/ui';
import type { QueryState } from '@/ui/QueryView';

import { createClusters } from './clusters';
import { createListPins, createPins, listPinsInBuilding, type ListedHome } from './homePins';
import { MapAttribution } from './MapAttribution';
import { CountPill, MapErrorMessage, MapMessage } from './MapStatus';
import { MapView } from './MapView';
import { SelectedHomeCard } from './SelectedHomeCard';
import type { Bounds } from './types';
import { findSearchCircle, useAreaFocus, type SearchArea } from './useAreaFocus';
import { useAreaView } from './useAreaView';

interface HomeMapProps {
  preferenceSet: SearchArea & { id: string; alertsOn: boolean };
  mode: 'matched' | 'all';
  /** Narrows All by the set's price, beds, baths and types. */
  narrowed?: boolean;
  /** The homes of Home's list: all of Matched, or the loaded pages of All. */
  list: QueryState<ListedHome[]>;
  /** The next step when there are no homes to show. */
  emptyAction: { label: string; onPress: () => void };
}

const COUNT_PILL_HEIGHT = 48;
/** Keeps the attribution visible below a card. */
const ATTRIBUTION_CLEARANCE = 14;

export function HomeMap({
  preferenceSet,
  mode,
  narrowed = false,
  list,
  emptyAction,
}: HomeMapProps) {
  const { t } = useLingui();
  const bottomClearance = useBottomClearance();
  const { width: mapWidth } = useWindowDimensions();
  const [viewport, setViewport] = useState<Bounds | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const setId = preferenceSet.id;
  const isMatched = mode === 'matched';
  const { focus, areaBounds } = useAreaFocus(preferenceSet, list.data);
  const areaView = useAreaView({ setId, narrowed, viewport, enabled: !isMatched });

  // All falls back to the list's cached homes while its own view is loading or has failed.
  const { data, error, refetch } = isMatched ? list : areaView;
  const view = isMatched ? undefined : areaView.data;
  const pins = view ? createPins(view.pins) : createListPins(list.data ?? []);
  const selectedPin = pins.find(({ id }) => id === selectedId);
  useAndroidBack(selectedPin && (() => setSelectedId(null)));
  const homeCount = view?.totalCount ?? pins.length;
  const isEmpty = isMatched ? list.data?.length === 0 : areaView.isAreaEmpty;
  const hasOfflinePins = hasErrorCode(error, 'offline') && pins.length > 0;
  const hasFailed = !data && Boolean(error) && !hasOfflinePins;

  function describeCount(): string | null {
    if (!data && !error) return null;
    if (isMatched) return plural(homeCount, { one: '# match', other: '# matches' });
    if (!view)
      return plural(homeCount, { one: '# home on this phone', other: '# homes on this phone' });
    if (narrowed)
      return plural(homeCount, { one: '# home fits this set', other: '# homes fit this set' });
    return plural(homeCount, { 0: 'No homes here', one: '# home', other: '# homes' });
  }

  function describeEmptyMap(): string {
    if (isMatched) {
      return preferenceSet.alertsOn ? t`No matches yet — we’ll notify you` : t`No matches yet`;
    }
    return narrowed ? t`No homes fit this set’s price and size` : t`No listings in this area`;
  }

  function renderCard(): ReactNode {
    if (selectedPin) {
      return (
        <SelectedHomeCard
          propertyId={selectedPin.id}
          setId={setId}
          listedHome={list.data?.find(({ property }) => property.id === selectedPin.id)}
          buildingPropertyIds={listPinsInBuilding(pins, selectedPin).map(({ id }) => id)}
          onSelect={setSelectedId}
        />
      );
    }
    if (hasFailed)
      return <MapErrorMessage error={error} hasPins={pins.length > 0} onRetry={refetch} />;
    if (!isEmpty) return null;
    return (
      <MapMessage icon={isMatched ? 'sparkles-outline' : 'map-outline'} title={describeEmptyMap()}>
        <Button {...emptyAction} variant="tinted" size="small" />
      </MapMessage>
    );
  }

  const cardBottom = bottomClearance + ATTRIBUTION_CLEARANCE;
  useToastClearance(useIsFocused() && selectedPin ? cardBottom + cardHeight : 0);
  return (
    <View className="flex-1">
      <MapView
        focus={focus}
        recenterBounds={areaBounds}
        insets={{ top: COUNT_PILL_HEIGHT, bottom: cardBottom + (selectedPin ? cardHeight : 0) }}
        circle={findSearchCircle(preferenceSet)}
        pins={pins}
        clusters={view && viewport ? createClusters(view.clusters, viewport, mapWidth) : []}
        selectedPinId={selectedPin?.id ?? null}
        onPinSelect={async (pinId) => setSelectedId(pinId)}
        onViewportChange={async (bounds) => setViewport(bounds)}
      />
      <BarTextScale>{!isEmpty && !hasFailed && <CountPill label={describeCount()} />}</BarTextScale>
      <MapAttribution bottom={bottomClearance - SCREEN_MARGIN} />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4"
        style={{ bottom: cardBottom }}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
      >
        <BarTextScale>{renderCard()}</BarTextScale>
      </View>
    </View>
  );
}
