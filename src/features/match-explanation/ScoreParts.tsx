import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { Text, useIsLargeText } from '@/ui';

interface ScorePartProps {
  label: string;
  share: number;
  maximum: number;
  className?: string;
}

function ScorePart({ label, share, maximum, className = '' }: ScorePartProps) {
  const { t } = useLingui();
  const points = Math.round(share * maximum * 10) / 10;
  return (
    <View accessible className={`gap-1 ${className}`}>
      <View className="h-1.5 overflow-hidden rounded-full bg-track">
        <View className="h-full rounded-full bg-accent" style={{ width: `${share * 100}%` }} />
      </View>
      <Text variant="footnote" weight="semibold">
        {label}
      </Text>
      <Text variant="caption" color="muted" className="-mt-1">
        {t`${points} of ${maximum}`}
      </Text>
    </View>
  );
}

export function ScoreParts({ explanation }: { explanation: Schemas['MatchExplanation'] }) {
  const { t } = useLingui();
  const isStacked = useIsLargeText();
  const className = isStacked ? '' : 'flex-1';
  return (
    <View className={`gap-3 ${isStacked ? '' : 'flex-row'}`}>
      <ScorePart
        label={t`Must-haves`}
        share={explanation.mustHaveShare}
        maximum={60}
        className={className}
      />
      <ScorePart label={t`Lifestyle`} share={explanation.fit} maximum={25} className={className} />
      <ScorePart
        label={t`Your taste`}
        share={explanation.learnedWeight}
        maximum={15}
        className={className}
      />
    </View>
  );
}
