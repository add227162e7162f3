import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { ContactButtons } from '@/features/agent-link/ContactButtons';
import { conductReasonLabels } from '@/features/messages/labels';
import type { ReasonRequest } from '@/features/reason-sheet/ReasonSheet';
import { formatRelativeTime } from '@/lib';
import { Badge, Button, Card, Divider, showToast, Text } from '@/ui';

import { PersonHeader } from './PersonHeader';
import { MAX_NOTE_LENGTH, useResolveReportMutation } from './queries';

interface ConductCardProps {
  report: Schemas['ConductReportResponse'];
  onRequestReason: (request: ReasonRequest) => void;
}

export function ConductCard({ report, onRequestReason }: ConductCardProps) {
  const { t } = useLingui();
  const resolveReport = useResolveReportMutation(report.id);
  const { displayName: name, role, phone, email } = report.reportedUser;
  const reporterName = report.reporter.displayName;
  const age = formatRelativeTime(report.at);

  function requestResolution() {
    onRequestReason({
      title: t`Close this report?`,
      subtitle: t`Your note goes in the history. Neither person sees it.`,
      label: t`What you did`,
      submitLabel: t`Close report`,
      maxLength: MAX_NOTE_LENGTH,
      suggestions: [
        { label: t`No violation`, text: t`Reviewed; no rule was broken.` },
        { label: t`Warned`, text: t`Contacted and warned the user.` },
      ],
      submit: async (note) => {
        await resolveReport.mutateAsync(note);
        showToast({ message: t`Report closed` });
      },
    });
  }

  return (
    <Card className="gap-3">
      <PersonHeader name={name} detail={role === 'agent' ? t`Agent` : t`Buyer`} />
      <Badge
        label={t(conductReasonLabels[report.reason])}
        tone="danger"
        icon="flag"
        className="self-start"
      />
      {report.messageText ? (
        <View className="self-start rounded-xl rounded-bl-sm bg-track px-3.5 py-2.5">
          <Text variant="callout" selectable>
            {report.messageText}
          </Text>
        </View>
      ) : null}
      {report.note ? <Text variant="subhead">{`“${report.note}”`}</Text> : null}
      <Text variant="footnote" color="secondary">
        {t`Reported by ${reporterName} · ${age}`}
      </Text>
      <Divider />
      <View className="flex-row flex-wrap items-center gap-2">
        {/* A report in the cache of 0.1.0 has no contact details. */}
        {phone ? <ContactButtons name={name} phone={phone} email={email} /> : null}
        {role === 'agent' && (
          <Button
            label={t`Review agent`}
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => router.setParams({ tab: 'agents', agentName: name })}
          />
        )}
        <Button
          label={t`Resolve`}
          accessibilityLabel={t`Resolve the report about ${name}`}
          size="small"
          className="grow"
          onPress={requestResolution}
        />
      </View>
    </Card>
  );
}
