import { useLingui } from '@lingui/react/macro';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { GroupedList, GroupedRow, SearchField, Text, useFieldClearance } from '@/ui';

import { MyLocationRow } from './MyLocationRow';
import { searchPlaces } from './searchPlaces';
import type { Place } from './types';

interface PlaceSearchProps {
  onSelect: (place: Place, source: 'search' | 'location') => void;
  /** Reports the text that has not been turned into a place yet. */
  onTextChange?: (text: string) => void;
  label?: string;
  error?: string;
  autoFocus?: boolean;
  showsMyLocation?: boolean;
}

/** Keeps the first two suggestions above the keyboard. */
const SUGGESTIONS_CLEARANCE = 150;

function PlaceSuggestions({ query, onSelect }: { query: string; onSelect(place: Place): void }) {
  const { t } = useLingui();
  const places = useMemo(() => searchPlaces(query), [query]);
  useFieldClearance(SUGGESTIONS_CLEARANCE);

  if (places.length === 0) {
    return (
      <Text variant="subhead" color="secondary" aria-live="polite" className="py-2">
        {t`We couldn’t find “${query}”. Check the spelling, or try a ZIP code.`}
      </Text>
    );
  }
  return (
    <GroupedList outlined>
      {places.map((place) => (
        <GroupedRow
          key={place.id}
          icon="location-outline"
          title={place.label}
          subtitle={place.detail}
          trailing={null}
          onPress={() => onSelect(place)}
        />
      ))}
    </GroupedList>
  );
}

/** A city or ZIP field with inline suggestions. It clears itself after a selection. */
export function PlaceSearch({
  onSelect,
  onTextChange,
  label,
  error,
  autoFocus,
  showsMyLocation = true,
}: PlaceSearchProps) {
  const { t } = useLingui();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());

  function changeText(nextText: string): void {
    setText(nextText);
    onTextChange?.(nextText);
  }

  function selectSuggestion(place: Place | undefined): void {
    if (!place) return;
    changeText('');
    onSelect(place, 'search');
  }

  return (
    <View>
      <SearchField
        label={label ?? t`City or ZIP code`}
        hideLabel={false}
        placeholder={t`City, neighborhood or ZIP`}
        value={text}
        onChange={changeText}
        onSubmitEditing={() => selectSuggestion(searchPlaces(text)[0])}
        error={error}
        autoFocus={autoFocus}
        autoCapitalize="words"
      />
      {query !== '' && <PlaceSuggestions query={query} onSelect={selectSuggestion} />}
      {query === '' && showsMyLocation && (
        <MyLocationRow onSelect={(place) => onSelect(place, 'location')} />
      )}
    </View>
  );
}
