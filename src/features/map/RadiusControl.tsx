import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { Slider, Stepper } from '@/ui';

import { MAX_RADIUS_MI, MIN_RADIUS_MI } from './geometry';

interface RadiusControlProps {
  radiusMi: number;
  onChange: (radiusMi: number) => void;
}

export function RadiusControl({ radiusMi, onChange }: RadiusControlProps) {
  const { t } = useLingui();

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
        label={t`Radius`}
        valueText={plural(radiusMi, { one: '# mile', other: '# miles' })}
        value={radiusMi}
        onChange={onChange}
        min={MIN_RADIUS_MI}
        max={MAX_RADIUS_MI}
      />
    </View>
  );
}
