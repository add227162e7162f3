import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { Icon, Text, Touchable } from '@/ui';

import { setTriageState } from './actions';
import {
  TRIAGE_STATES,
  triageActionLabels,
  triageAppearances,
  triageLabels,
  type TriageState,
} from './labels';

interface TriageButtonsProps {
  property: Schemas['PropertySummary'];
  state: TriageState | null;
  setId?: string;
}

/** Three toggles. Pressing the selected one takes the home off the board. */
export function TriageButtons({ property, state, setId }: TriageButtonsProps) {
  const { t } = useLingui();

  return (
    <View className="flex-row flex-wrap px-1">
      {TRIAGE_STATES.map((option) => {
        const isSelected = option === state;
        const { icon, selectedIcon, selectedColor } = triageAppearances[option];
        const color = isSelected ? selectedColor : 'secondary';
        const shortLabel = option === 'saved' ? t`Save` : t(triageActionLabels[option]);
        return (
          <Touchable
            key={option}
            accessibilityLabel={t(isSelected ? triageLabels[option] : triageActionLabels[option])}
            aria-selected={isSelected}
            onPress={() =>
              setTriageState(property, isSelected ? null : option, { previousState: state, setId })
            }
            className="min-h-12 grow flex-row items-center justify-center gap-1.5 px-1"
          >
            <Icon name={isSelected ? selectedIcon : icon} size={19} color={color} />
            <Text variant="subhead" weight="semibold" color={color}>
              {isSelected ? t(triageLabels[option]) : shortLabel}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
