import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { ActivityIndicator, View } from 'react-native';

import { getDevice } from '@/device';
import { useTheme } from '@/theme';
import { Button, IconCircle, Notice, Text, Touchable } from '@/ui';

import type { Place } from './types';
import { useCurrentZip } from './useCurrentZip';

const failureMessages = {
  denied: msg`Location is off for Dormer. Type a city or ZIP code instead.`,
  unavailable: msg`We couldn’t find your location. Try again, or type a city or ZIP code.`,
  outsideCoverage: msg`Dormer covers the United States. Type a city or ZIP code instead.`,
};

export function MyLocationRow({ onSelect }: { onSelect: (place: Place) => void }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { requestLocation, isLocating, failure } = useCurrentZip(onSelect);
  const label = isLocating ? t`Finding your location…` : t`Use my location`;

  return (
    <View className="gap-2">
      <Touchable
        feedback="row"
        accessibilityLabel={label}
        disabled={isLocating}
        onPress={requestLocation}
        className="min-h-11 flex-row items-center gap-3"
      >
        <IconCircle name="navigate" size={36} tone="accent" />
        <Text color="accentText" weight="semibold" className="flex-1">
          {label}
        </Text>
        {isLocating && <ActivityIndicator color={colors.accent} />}
      </Touchable>
      <View aria-live="polite">
        {failure && (
          <Notice tone="warning" icon="location-outline" message={t(failureMessages[failure])}>
            {failure === 'denied' && (
              <Button
                label={t`Open Settings`}
                variant="secondary"
                size="small"
                className="mt-1 self-start"
                onPress={() => void getDevice().openSettings()}
              />
            )}
          </Notice>
        )}
      </View>
    </View>
  );
}
