import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { useTheme } from '@/theme';
import { Stepper } from '@/ui';

import { MAX_RADIUS_MI, MIN_RADIUS_MI } from './geometry';

interface RadiusControlProps {
  radiusMi: number;
  onChange: (radiusMi: number) => void;
}

export function RadiusControl({ radiusMi, onChange }: RadiusControlProps) {
  const { t } = useLingui();
  const { colors } = useTheme();

  return (
    <View>
      <Stepper
        label={t`Radius`}
        value={radiusMi}
        onChange={onChange}
        min={MIN_RADIUS_MI}
        max={MAX_RADIUS_MI}
        formatValue={(miles) => t`${miles} mi`}
      />
      <Slider
        accessibilityLabel={t`Radius`}
        accessibilityValue={{ text: plural(radiusMi, { one: '# mile', other: '# miles' }) }}
        value={radiusMi}
        onValueChange={onChange}
        minimumValue={MIN_RADIUS_MI}
        maximumValue={MAX_RADIUS_MI}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.accent}
        style={{ height: 44 }}
      />
    </View>
  );
}
