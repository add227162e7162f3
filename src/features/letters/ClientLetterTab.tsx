import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { useOpenThread } from '@/features/messages';
import { Button, EmptyState, QueryView, ScrollBody } from '@/ui';

import { LetterFacts, LetterSkeleton } from './LetterFacts';
import { LetterReview } from './LetterReview';
import { LetterViewer } from './LetterViewer';
import {
  useApprovalLetterQuery,
  useLetterImageQuery,
  type Letter,
  type LetterSummary,
} from './queries';
import { StoredLetterImage } from './StoredLetterImage';

export function ClientLetterTab({ buyerId }: { buyerId: string }) {
  const { t } = useLingui();
  const query = useApprovalLetterQuery(buyerId);
  const openThread = useOpenThread();

  return (
    <ScrollBody>
      <QueryView query={query} skeleton={<LetterSkeleton />}>
        {(letter) =>
          letter ? (
            <ClientLetter letter={letter} />
          ) : (
            <EmptyState
              icon="document-text-outline"
              title={t`No approval letter yet`}
              message={t`This client needs one before submitting a financed offer. They add it from their Profile.`}
              action={{ label: t`Ask for one`, onPress: () => openThread(buyerId) }}
            />
          )
        }
      </QueryView>
    </ScrollBody>
  );
}

function ClientLetter({ letter }: { letter: LetterSummary }) {
  const { t } = useLingui();
  const imageQuery = useLetterImageQuery(letter.id, letter.buyerId);
  const [openedLetter, setOpenedLetter] = useState<Letter>();
  const awaitsReview = letter.state === 'uploaded';
  const closeLetter = () => setOpenedLetter(undefined);
  // Fixed on opening, because the review must stay mounted until its sheet has closed.
  const [isReviewing, setIsReviewing] = useState(false);

  function openLetter(letterWithImage: Letter | undefined): void {
    setOpenedLetter(letterWithImage);
    setIsReviewing(awaitsReview);
  }

  return (
    <View className="gap-3">
      <LetterFacts letter={letter} isAgent />
      {awaitsReview && (
        <Button
          label={t`Review letter`}
          disabled={!imageQuery.data}
          onPress={() => openLetter(imageQuery.data)}
        />
      )}
      <StoredLetterImage query={imageQuery} onOpen={openLetter} />
      {openedLetter && (
        <LetterViewer imageData={openedLetter.imageData} onClose={closeLetter}>
          {isReviewing && <LetterReview letter={openedLetter} onDone={closeLetter} />}
        </LetterViewer>
      )}
    </View>
  );
}
