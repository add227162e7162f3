import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { Button, Section, Text } from '@/ui';

const COLLAPSED_LINE_COUNT = 6;
/** Enough to overflow the collapsed lines on any phone, so that "Read more" always reveals more. */
const MIN_COLLAPSED_LENGTH = 380;

export function AboutSection({ description }: { description: string }) {
  const { t } = useLingui();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!description) return null;
  const isLong = description.length >= MIN_COLLAPSED_LENGTH;

  return (
    <Section title={t`About this home`}>
      <Text
        color="secondary"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {description}
      </Text>
      {isLong && (
        <Button
          variant="text"
          size="small"
          label={isExpanded ? t`Show less` : t`Read more`}
          className="-my-3 -ml-3 self-start"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
}
