import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { formatPrice } from '@/lib';
import { GroupedRow } from '@/ui';

import { letterStatuses } from './labels';
import { useApprovalLetterQuery } from './queries';

/** A GroupedList row with the state of the buyer's own letter. */
export function LetterRow() {
  const { t } = useLingui();
  const { data: letter } = useApprovalLetterQuery();
  const status = letter ? letterStatuses[letter.state] : undefined;
  return (
    <GroupedRow
      icon="document-text-outline"
      title={t`Approval letter`}
      subtitle={
        letter === null ? t`Add one to make a financed offer` : letter && formatPrice(letter.amount)
      }
      badge={status && { label: t(status.label), tone: status.tone }}
      onPress={() => router.push('/approval-letter')}
    />
  );
}
