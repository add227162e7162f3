import { useLingui } from '@lingui/react/macro';

import type { Schemas } from '@/api';
import { IconButton } from '@/ui';

import { setTriageState } from './actions';
import { triageActionLabels, triageAppearances, triageLabels } from './labels';
import { useTriageState } from './queries';

/** One toggle for a compact card. A home in View first shows its star instead of the heart. */
export function SaveButton({
  property,
  setId,
}: {
  property: Schemas['PropertySummary'];
  setId: string;
}) {
  const { t } = useLingui();
  const state = useTriageState(property.id);
  const option = state === 'viewFirst' ? state : 'saved';
  const isSelected = option === state;
  const { icon, selectedIcon, selectedColor } = triageAppearances[option];
  return (
    <IconButton
      icon={isSelected ? selectedIcon : icon}
      color={isSelected ? selectedColor : 'secondary'}
      label={t(isSelected ? triageLabels[option] : triageActionLabels[option])}
      aria-selected={isSelected}
      onPress={() =>
        setTriageState(property, isSelected ? null : option, { previousState: state, setId })
      }
    />
  );
}
