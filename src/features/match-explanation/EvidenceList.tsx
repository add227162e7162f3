import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { describeTendency } from '@/features/preferences';
import { featureLabels } from '@/features/property/labels';
import { useAttributeLabel } from '@/features/ranking';
import type { ColorName } from '@/theme';
import { Icon, Text, type IconName } from '@/ui';

type Status = Schemas['EvidenceStatus'] | 'learned';

const APPEARANCES: Record<Status, { icon: IconName; color: ColorName }> = {
  met: { icon: 'checkmark-circle', color: 'success' },
  contradicted: { icon: 'close-circle', color: 'danger' },
  notMentioned: { icon: 'help-circle-outline', color: 'muted' },
  learned: { icon: 'trending-up', color: 'success' },
};

function EvidenceRow({
  status,
  title,
  detail,
}: {
  status: Status;
  title: string;
  detail?: string;
}) {
  const { icon, color } = APPEARANCES[status];
  return (
    <View accessible className="flex-row gap-2.5">
      <Icon name={icon} size={21} color={color} />
      <View className="flex-1">
        <Text variant="callout" weight="semibold">
          {title}
        </Text>
        {detail ? (
          <Text variant="subhead" color="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** What the buyer asked for, with the listing's own sentence for or against each. */
export function EvidenceList({ explanation }: { explanation: Schemas['MatchExplanation'] }) {
  const { t } = useLingui();
  const getAttributeLabel = useAttributeLabel();
  const { lifestyle, mustHavesMet, mustHavesMissed, liftedBy } = explanation;
  const joinFeatures = (features: Schemas['Feature'][]) =>
    features.map((feature) => t(featureLabels[feature])).join(', ');
  const unmentioned = lifestyle.filter(({ status }) => status === 'notMentioned');

  function renderEvidence(status: 'met' | 'contradicted') {
    return lifestyle
      .filter((evidence) => evidence.status === status)
      .map(({ key, sign, label: serverLabel, quote }) => {
        const label = getAttributeLabel(key, sign, serverLabel);
        return (
          <EvidenceRow
            key={key}
            status={status}
            title={status === 'met' ? label : t`Doesn’t fit: ${label}`}
            detail={quote ? t`“${quote}”` : t`From the listing’s facts`}
          />
        );
      });
  }

  return (
    <View className="gap-3.5">
      {renderEvidence('met')}
      {mustHavesMet.length > 0 && (
        <EvidenceRow status="met" title={t`Must-haves met`} detail={joinFeatures(mustHavesMet)} />
      )}
      {liftedBy && <EvidenceRow status="learned" title={describeTendency(liftedBy)} />}
      {mustHavesMissed.length > 0 && (
        <EvidenceRow
          status="contradicted"
          title={t`Must-haves missing`}
          detail={joinFeatures(mustHavesMissed)}
        />
      )}
      {renderEvidence('contradicted')}
      {unmentioned.length > 0 && (
        <EvidenceRow
          status="notMentioned"
          title={t`The listing doesn’t say`}
          detail={unmentioned
            .map(({ key, sign, label: serverLabel }) => getAttributeLabel(key, sign, serverLabel))
            .join(', ')}
        />
      )}
      {lifestyle.length === 0 && (
        <Text variant="subhead" color="secondary">
          {t`Say in this set’s notes what you want from a home, and we’ll quote what each listing says about it.`}
        </Text>
      )}
    </View>
  );
}
