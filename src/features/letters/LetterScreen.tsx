import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { LETTER_HREF } from '@/features/deals/prerequisites';
import { useMarkNotificationsRead } from '@/features/notifications';
import {
  ActionBar,
  Button,
  confirmAction,
  IconButton,
  PlaceholderScreen,
  Screen,
  ScrollBody,
  showErrorToast,
} from '@/ui';

import { LetterFacts, LetterSkeleton } from './LetterFacts';
import { LetterForm } from './LetterForm';
import { LetterViewer } from './LetterViewer';
import {
  useApprovalLetterQuery,
  useDeleteLetterMutation,
  useLetterImageQuery,
  type Letter,
  type LetterSummary,
} from './queries';
import { StoredLetterImage } from './StoredLetterImage';

/** With `returnTo=back` it opens the form, and returns to the screen beneath after saving. */
export function LetterScreen() {
  const { t } = useLingui();
  const returnsAfterSaving = useLocalSearchParams<{ returnTo?: string }>().returnTo === 'back';
  const query = useApprovalLetterQuery();
  const letter = query.data;

  if (letter === undefined) {
    return (
      <PlaceholderScreen title={t`Approval letter`} query={query} skeleton={<LetterSkeleton />} />
    );
  }
  if (letter === null || returnsAfterSaving) {
    return <LetterForm letter={letter} returnsAfterSaving={returnsAfterSaving} />;
  }
  return <OwnLetter letter={letter} />;
}

function OwnLetter({ letter }: { letter: LetterSummary }) {
  const { t } = useLingui();
  const imageQuery = useLetterImageQuery(letter.id);
  const deleteMutation = useDeleteLetterMutation();
  const [openedLetter, setOpenedLetter] = useState<Letter>();
  useMarkNotificationsRead('letter', letter.buyerId);
  const needsUpdate = letter.state === 'rejected' || letter.state === 'expired';

  async function removeLetter() {
    const isConfirmed = await confirmAction({
      title: t`Remove your letter?`,
      message: t`Your agent won’t see it anymore, and you’ll need one to submit a financed offer.`,
      confirmLabel: t`Remove`,
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(undefined, {
      onError: (error) => showErrorToast(error),
    });
  }

  return (
    <Screen
      title={t`Approval letter`}
      actions={<IconButton icon="trash-outline" label={t`Remove letter`} onPress={removeLetter} />}
    >
      <ScrollBody>
        <View className="gap-3">
          <LetterFacts letter={letter} isAgent={false} />
          <StoredLetterImage query={imageQuery} onOpen={setOpenedLetter} />
        </View>
      </ScrollBody>
      <ActionBar caption={t`Only you and your agent can see it.`}>
        <Button
          label={t`Update letter`}
          variant={needsUpdate ? 'primary' : 'secondary'}
          className="flex-1"
          onPress={() => router.push(LETTER_HREF)}
        />
      </ActionBar>
      {openedLetter && (
        <LetterViewer
          imageData={openedLetter.imageData}
          onClose={() => setOpenedLetter(undefined)}
        />
      )}
    </Screen>
  );
}
