import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { GroupedList, GroupedRow } from '@/ui';

import { ReportSheet } from '../ReportSheet';

interface ReportPromptProps {
  propertyId: string;
  isReported: boolean;
}

export function ReportPrompt({ propertyId, isReported }: ReportPromptProps) {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <GroupedList>
        {isReported ? (
          <GroupedRow
            icon="flag"
            title={t`You reported this listing`}
            subtitle={t`Our team is looking into it.`}
          />
        ) : (
          <GroupedRow
            icon="flag-outline"
            title={t`Report inaccuracy`}
            subtitle={t`Wrong price, wrong photos, already sold?`}
            onPress={() => setIsOpen(true)}
          />
        )}
      </GroupedList>
      <ReportSheet propertyId={propertyId} visible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
