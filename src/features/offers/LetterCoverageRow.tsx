import { useLingui } from '@lingui/react/macro';

import { useApprovalLetterQuery } from '@/features/letters/queries';
import { formatPrice } from '@/lib';
import { GroupedRow, Icon } from '@/ui';

import { compareWithLetter } from './comparisons';

interface LetterCoverageRowProps {
  price: number;
  /** Set when an agent looks at a client's offer. */
  buyerId?: string;
  onPress: () => void;
}

export function LetterCoverageRow({ price, buyerId, onPress }: LetterCoverageRowProps) {
  const { t } = useLingui();
  const letter = useApprovalLetterQuery(buyerId).data;
  if (letter === undefined) return <GroupedRow title={t`Approval letter`} onPress={onPress} />;

  const { text, isCovered } = compareWithLetter(price, letter);
  if (!letter) {
    const title = buyerId ? t`No approval letter` : t`Add your approval letter`;
    return <GroupedRow title={title} subtitle={text} onPress={onPress} />;
  }

  const amount = formatPrice(letter.amount);
  return (
    <GroupedRow
      title={t`Approval letter for ${amount}`}
      subtitle={text}
      trailing={
        <Icon
          name={isCovered ? 'checkmark-circle' : 'alert-circle'}
          color={isCovered ? 'success' : 'warning'}
        />
      }
      onPress={onPress}
    />
  );
}
