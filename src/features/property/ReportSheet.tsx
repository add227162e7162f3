import { useLingui } from '@lingui/react/macro';

import { ReportFormSheet } from '@/features/reports/ReportFormSheet';

import { reportReasonLabels } from './labels';
import { errorMessages, reportProperty } from './queuedWrites';

interface ReportSheetProps {
  propertyId: string;
  visible: boolean;
  onClose: () => void;
}

export function ReportSheet({ propertyId, ...sheetProps }: ReportSheetProps) {
  const { t } = useLingui();
  return (
    <ReportFormSheet
      {...sheetProps}
      title={t`Report an inaccuracy`}
      subtitle={t`Our team reviews every report. The seller never sees who sent it.`}
      reasonLabels={reportReasonLabels}
      sentMessage={t`Thanks. We’ll look into this listing.`}
      errorMessages={errorMessages}
      submitReport={(body) => reportProperty.submit({ propertyId, body })}
    />
  );
}
