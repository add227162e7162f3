import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { formatLocality, PropertyRow } from '@/features/property-card';
import { reportReasonLabels } from '@/features/property/labels';
import { formatRelativeTime } from '@/lib';
import { Button, Card, Divider, Icon, showToast, Text, type IconName } from '@/ui';

import { showActionError, useModerateListingMutation } from './queries';

type Action = Schemas['ModerationAction'];

const suspicionLabels: Record<Schemas['SuspicionReason'], MessageDescriptor> = {
  priceOutlier: msg`The price is far from this ZIP code’s range`,
  duplicateAddress: msg`Another listing has the same address`,
  outsideZip: msg`The map pin is outside its ZIP code`,
};

const actionTexts: Record<Action, { label: MessageDescriptor; result: MessageDescriptor }> = {
  clear: { label: msg`Clear and keep`, result: msg`Cleared. The listing stays up.` },
  hide: { label: msg`Hide listing`, result: msg`Hidden from buyers` },
  restore: { label: msg`Restore listing`, result: msg`Restored for buyers` },
};

function Concern({ icon, title, detail }: { icon: IconName; title: string; detail: string }) {
  return (
    <View className="flex-row gap-2.5">
      <Icon name={icon} size={17} color="warning" />
      <View className="flex-1">
        <Text variant="subhead" weight="medium">
          {title}
        </Text>
        <Text variant="footnote" color="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

export function ListingReviewCard({ item }: { item: Schemas['ModerationItem'] }) {
  const { t } = useLingui();
  const { property, reports, suspicions } = item;
  const { mutateAsync, isPending, variables } = useModerateListingMutation(property.id);
  const actions: Action[] = property.status === 'hidden' ? ['restore'] : ['clear', 'hide'];
  const earlierCount = item.reportCount - reports.length;

  function applyAction(action: Action) {
    const undo = { label: t`Undo`, onPress: () => applyAction('restore') };
    mutateAsync(action).then(
      () =>
        showToast({
          message: t(actionTexts[action].result),
          action: action === 'hide' ? undo : undefined,
        }),
      showActionError,
    );
  }

  return (
    <Card padded={false}>
      <PropertyRow property={property} caption={formatLocality(property)} flat />
      <Divider />
      <View className="gap-3 p-4">
        {suspicions.map((reason) => (
          <Concern
            key={reason}
            icon="scan-outline"
            title={t(suspicionLabels[reason])}
            detail={t`Found during import`}
          />
        ))}
        {reports.map(({ id, reason, note, at }) => (
          <Concern
            key={id}
            icon="flag"
            title={t(reportReasonLabels[reason])}
            detail={[formatRelativeTime(at), note && `“${note}”`].filter(Boolean).join(' · ')}
          />
        ))}
        {earlierCount > 0 && (
          <Text variant="footnote" color="muted">
            {plural(earlierCount, { one: 'And # earlier report', other: 'And # earlier reports' })}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-2 pt-1">
          {actions.map((action) => (
            <Button
              key={action}
              label={t(actionTexts[action].label)}
              variant={action === 'hide' ? 'secondary' : 'tinted'}
              size="small"
              loading={isPending && variables === action}
              className="grow"
              onPress={() => applyAction(action)}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}
