import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { GroupedRow, Sheet, showToast } from '@/ui';

import type { Bubble } from './bubbles';
import { ConductReportSheet } from './ConductReportSheet';
import type { Thread } from './threadHistory';

interface ThreadActionsProps {
  thread: Thread;
  /** The long-pressed message, or none for the actions of the whole thread. */
  bubble?: Bubble;
  visible: boolean;
  onClose: () => void;
}

export function ThreadActions({ thread, bubble, visible, onClose }: ThreadActionsProps) {
  const { t } = useLingui();
  // iOS shows one modal at a time, so the report opens only once this sheet has left.
  const [reportStep, setReportStep] = useState<'closed' | 'requested' | 'open'>('closed');
  const { displayName: name, role: counterpartRole } = thread.counterpart;

  function requestReport() {
    setReportStep('requested');
    onClose();
  }

  async function copyText(text: string) {
    onClose();
    await setStringAsync(text);
    showToast({ message: t`Copied` });
  }

  function openCounterpart() {
    onClose();
    if (counterpartRole === 'agent') router.push('/agent-link');
    else router.push({ pathname: '/clients/[buyerId]', params: { buyerId: thread.buyerId } });
  }

  return (
    <>
      <Sheet
        visible={visible}
        title={bubble ? t`Message` : name}
        onClose={onClose}
        onClosed={() => reportStep === 'requested' && setReportStep('open')}
      >
        <View className="-mx-4">
          {!bubble && (
            <GroupedRow
              icon="person-outline"
              title={counterpartRole === 'agent' ? t`View or unlink your agent` : t`View client`}
              onPress={openCounterpart}
            />
          )}
          {bubble?.text ? (
            <GroupedRow
              icon="copy-outline"
              title={t`Copy text`}
              trailing={null}
              onPress={() => copyText(bubble.text)}
            />
          ) : null}
          {(!bubble || bubble.state === 'received') && (
            <GroupedRow
              destructive
              icon="flag-outline"
              title={bubble ? t`Report this message` : t`Report ${name}`}
              trailing={null}
              onPress={requestReport}
            />
          )}
        </View>
      </Sheet>
      <ConductReportSheet
        thread={thread}
        messageId={bubble?.id}
        visible={reportStep === 'open'}
        onClose={() => setReportStep('closed')}
      />
    </>
  );
}
