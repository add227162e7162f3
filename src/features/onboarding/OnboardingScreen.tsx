import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { PlaceSearch, type Place } from '@/features/places';
import { ListingAreaChips } from '@/features/preferences/ListingAreaChips';
import { openNewSet } from '@/features/preferences/openNewSet';
import { useCurrentUser } from '@/session';
import { FormScreen, IconButton, Text } from '@/ui';

import { homeLocationWrite } from './queuedWrites';

export function OnboardingScreen() {
  const { t } = useLingui();
  const [firstName = ''] = useCurrentUser().displayName.split(' ');

  function selectPlace(place: Place, source: 'search' | 'location'): void {
    if (source === 'location') {
      homeLocationWrite.enqueue({ homeLat: place.center.lat, homeLng: place.center.lng });
    }
    openNewSet(place);
  }

  return (
    <FormScreen
      showBack={false}
      actions={
        <IconButton
          icon="person-circle-outline"
          label={t`Account`}
          onPress={() => router.push('/account')}
        />
      }
    >
      <View className="mb-4 gap-2">
        <Text variant="overline" color="accentText">
          {t`Welcome, ${firstName}`}
        </Text>
        <Text variant="display" accessibilityRole="header">
          {t`Where would you like to live?`}
        </Text>
        <Text color="secondary">
          {t`Start with a place. Next you’ll tell us how you live, and we’ll find the homes that fit.`}
        </Text>
      </View>
      <PlaceSearch onSelect={selectPlace} />
      <View className="mt-5">
        <ListingAreaChips onSelect={openNewSet} />
      </View>
    </FormScreen>
  );
}
