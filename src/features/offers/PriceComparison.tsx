import { useLingui } from '@lingui/react/macro';

import { useApprovalLetterQuery } from '@/features/letters/queries';
import { formatPrice } from '@/lib';
import { GroupedList, GroupedRow, Icon } from '@/ui';

import { compareWithLetter, compareWithListPrice } from './comparisons';

interface PriceComparisonProps {
  price: number;
  listPrice: number;
  isFinanced: boolean;
  /** Set when an agent looks at a client's offer. */
  buyerId?: string;
  onPressLetter: () => void;
}

export function PriceComparison(props: PriceComparisonProps) {
  const { price, listPrice, isFinanced, buyerId, onPressLetter } = props;
  const { t } = useLingui();
  const letter = useApprovalLetterQuery(buyerId).data;
  const coverage = isFinanced && letter !== undefined && compareWithLetter(price, letter);

  return (
    <GroupedList>
      <GroupedRow
        title={t`List price`}
        subtitle={compareWithListPrice(price, listPrice)}
        value={formatPrice(listPrice)}
      />
      {coverage && (
        <GroupedRow
          title={t`Approval letter`}
          subtitle={coverage.text}
          value={letter ? formatPrice(letter.amount) : t`None`}
          trailing={
            <Icon
              name={coverage.isCovered ? 'checkmark-circle' : 'alert-circle'}
              color={coverage.isCovered ? 'success' : 'warning'}
            />
          }
          onPress={onPressLetter}
        />
      )}
    </GroupedList>
  );
}
