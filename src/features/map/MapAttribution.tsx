import { Trans, useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { addAlpha, useTheme } from '@/theme';
import { Sheet, Text, Touchable } from '@/ui';

import { MapCredits } from './MapCredits';

/** The credit line at the bottom right of a map. It opens the data's sources and licenses. */
export function MapAttribution({ bottom = 0 }: { bottom?: number }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        feedback="row"
        accessibilityLabel={t`Map data and licenses`}
        onPress={() => setIsOpen(true)}
        className="absolute right-0 h-11 justify-end p-1.5"
        style={{ bottom }}
      >
        <View
          className="rounded-sm px-1.5"
          style={{ backgroundColor: addAlpha(colors.surface, 0.8) }}
        >
          <Text
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={1}
            style={{ fontSize: 9, letterSpacing: 0 }}
          >
            <Trans>© OpenStreetMap contributors · GeoNames · GSHHG</Trans>
          </Text>
        </View>
      </Touchable>
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={t`Map data`}>
        <MapCredits />
      </Sheet>
    </>
  );
}
