import { useLingui } from '@lingui/react/macro';

import { hasErrorCode } from '@/api';
import { Button, LoadingState, Notice, Skeleton } from '@/ui';

import { LetterPreview } from './LetterPreview';
import type { Letter, useLetterImageQuery } from './queries';

interface StoredLetterImageProps {
  query: ReturnType<typeof useLetterImageQuery>;
  onOpen: (letter: Letter) => void;
}

export function StoredLetterImage({
  query: { data, error, refetch },
  onOpen,
}: StoredLetterImageProps) {
  const { t } = useLingui();
  if (data)
    return (
      <LetterPreview
        aspectClassName="aspect-[4/5]"
        imageData={data.imageData}
        onPress={() => onOpen(data)}
      />
    );
  if (!error) return <LoadingState skeleton={<Skeleton className="aspect-[4/5] rounded-lg" />} />;
  return (
    <Notice
      tone="neutral"
      icon="lock-closed"
      message={
        hasErrorCode(error, 'offline')
          ? t`Needs a connection. For privacy, the photo is never stored on this phone.`
          : t`We couldn’t load the photo.`
      }
    >
      <Button
        label={t`Try again`}
        variant="secondary"
        size="small"
        className="mt-1 self-start"
        onPress={refetch}
      />
    </Notice>
  );
}
