import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import type { Schemas } from '@/api';
import { formatStreet } from '@/features/property-card';
import { formatPrice } from '@/lib';
import { GroupedList, GroupedRow, Sheet, type IconName } from '@/ui';

import { moveViewFirstItem, setTriageState } from './actions';
import { TRIAGE_STATES, triageActionLabels, triageAppearances } from './labels';

interface MoveSheetProps {
  item: Schemas['TriageItem'];
  /** The list that `item` is in. */
  items: Schemas['TriageItem'][];
  onClosed(): void;
}

interface MoveOption {
  icon: IconName;
  title: string;
  moveItem(): void;
}

export function MoveSheet({ item, items, onClosed }: MoveSheetProps) {
  const { t } = useLingui();
  const [selectedOption, setSelectedOption] = useState<MoveOption | null>();
  const { property, state: previousState } = item;
  const index = items.findIndex((other) => other.property.id === property.id);

  const options: MoveOption[] = TRIAGE_STATES.filter((state) => state !== previousState).map(
    (state) => ({
      icon: triageAppearances[state].icon,
      title: t(triageActionLabels[state]),
      moveItem: () => setTriageState(property, state, { previousState }),
    }),
  );
  if (previousState === 'viewFirst' && index > 0) {
    const moveItem = () => moveViewFirstItem(property.id, 0);
    options.unshift({ icon: 'arrow-up', title: t`Move to top`, moveItem });
  }
  options.push({
    icon: previousState === 'dismissed' ? 'arrow-undo-outline' : 'close-circle-outline',
    title: previousState === 'dismissed' ? t`Show on Home again` : t`Remove from this list`,
    moveItem: () => setTriageState(property, null, { previousState }),
  });

  return (
    <Sheet
      visible={selectedOption === undefined}
      title={formatStreet(property)}
      subtitle={formatPrice(property.price)}
      onClose={() => setSelectedOption(null)}
      onClosed={() => {
        selectedOption?.moveItem();
        onClosed();
      }}
    >
      <GroupedList outlined>
        {options.map((option) => (
          <GroupedRow
            key={option.title}
            icon={option.icon}
            title={option.title}
            trailing={null}
            onPress={() => setSelectedOption(option)}
          />
        ))}
      </GroupedList>
    </Sheet>
  );
}
