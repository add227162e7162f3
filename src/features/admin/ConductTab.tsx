import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { ReasonSheet, type ReasonRequest } from '@/features/reason-sheet/ReasonSheet';
import { EmptyState, PagedList } from '@/ui';

import { ConductCard } from './ConductCard';
import { useConductReportsQuery } from './queries';
import { ReviewCardSkeletons } from './ReviewCardSkeletons';

export function ConductTab() {
  const { t } = useLingui();
  const reportsQuery = useConductReportsQuery();
  const [reasonRequest, setReasonRequest] = useState<ReasonRequest | null>(null);

  return (
    <>
      <PagedList
        query={reportsQuery}
        skeleton={<ReviewCardSkeletons />}
        keyExtractor={(report) => report.id}
        renderItem={({ item }) => (
          <ConductCard key={item.id} report={item} onRequestReason={setReasonRequest} />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t`No reports about people`}
            message={t`When someone reports a message or a user, it appears here.`}
          />
        }
      />
      {reasonRequest && (
        <ReasonSheet request={reasonRequest} onClosed={() => setReasonRequest(null)} />
      )}
    </>
  );
}
