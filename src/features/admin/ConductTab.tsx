import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { conductReasonLabels } from '@/features/messages/labels';
import { formatRelativeTime } from '@/lib';
import { Avatar, Badge, Button, Card, EmptyState, PagedList, showToast, Text } from '@/ui';

import { NoteSheet, type NoteRequest } from './NoteSheet';
import { useConductReportsQuery, useResolveReportMutation } from './queries';

interface ConductCardProps {
  report: Schemas['ConductReportResponse'];
  onRequestNote: (request: NoteRequest) => void;
}

function ConductCard({ report, onRequestNote }: ConductCardProps) {
  const { t } = useLingui();
  const resolveReport = useResolveReportMutation(report.id);
  const name = report.reportedUser.displayName;
  const reporterName = report.reporter.displayName;
  const age = formatRelativeTime(report.at);

  function requestResolution() {
    onRequestNote({
      title: t`Close this report?`,
      subtitle: t`Your note goes in the history. Neither person sees it.`,
      label: t`What you did`,
      submitLabel: t`Close report`,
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
      <View className="flex-row items-center gap-3">
        <Avatar name={name} />
        <View className="flex-1">
          <Text variant="bodyStrong" accessibilityRole="header">
            {name}
          </Text>
          <Text variant="subhead" color="secondary">
            {report.reportedUser.role === 'agent' ? t`Agent` : t`Buyer`}
          </Text>
        </View>
      </View>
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
      {report.reportedUser.role === 'agent' && (
        <Button
          label={t`Review agent`}
          variant="tinted"
          size="small"
          onPress={() => router.setParams({ tab: 'agents', agentName: name })}
        />
      )}
      <Button
        label={t`Resolve`}
        accessibilityLabel={t`Resolve the report about ${name}`}
        variant="secondary"
        size="small"
        onPress={requestResolution}
      />
    </Card>
  );
}

export function ConductTab() {
  const { t } = useLingui();
  const reportsQuery = useConductReportsQuery();
  const [noteRequest, setNoteRequest] = useState<NoteRequest | null>(null);

  return (
    <>
      <PagedList
        query={reportsQuery}
        keyExtractor={(report) => report.id}
        renderItem={({ item }) => (
          <ConductCard key={item.id} report={item} onRequestNote={setNoteRequest} />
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
      {noteRequest && <NoteSheet request={noteRequest} onClosed={() => setNoteRequest(null)} />}
    </>
  );
}
