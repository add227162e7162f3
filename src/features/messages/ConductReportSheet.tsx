import { useLingui } from '@lingui/react/macro';

import { ReportFormSheet } from '@/features/reports/ReportFormSheet';

import { conductReasonLabels } from './labels';
import { conductReportWrite, errorMessages } from './queuedWrites';
import type { Thread } from './threadHistory';

interface ConductReportSheetProps {
  thread: Thread;
  /** Without it, the report is about the other user. */
  messageId?: string;
  visible: boolean;
  onClose: () => void;
}

export function ConductReportSheet({ thread, messageId, ...sheetProps }: ConductReportSheetProps) {
  const { t } = useLingui();
  const name = thread.counterpart.displayName;
  return (
    <ReportFormSheet
      {...sheetProps}
      title={messageId ? t`Report this message` : t`Report this person`}
      subtitle={
        messageId
          ? t`Dormer’s staff will see this one message. ${name} won’t be told.`
          : t`Dormer’s staff will see your report, but not your messages. ${name} won’t be told.`
      }
      reasonLabels={conductReasonLabels}
      sentMessage={t`Report sent. Thank you.`}
      errorMessages={errorMessages}
      submitReport={(report) =>
        conductReportWrite.submit({ threadId: thread.id, messageId, ...report })
      }
    />
  );
}
