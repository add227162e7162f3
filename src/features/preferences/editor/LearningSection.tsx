import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { api, invalidateQueryKeys, unwrapResponse, useApiMutation } from '@/api';
import { Button, confirmAction, Icon, showErrorToast, Skeleton, SkeletonPulse, Text } from '@/ui';

import { setKeys, useLearningQuery } from '../queries';
import { describeTendency } from '../tendencies';
import { EditorSection } from './EditorSection';

export function LearningSection({ setId }: { setId: string }) {
  const { t } = useLingui();
  const { data: learning, isError, refetch } = useLearningQuery(setId);
  const reset = useApiMutation({
    send: (_variables, headers) =>
      unwrapResponse(
        api.DELETE('/preference-sets/{id}/learning', { params: { path: { id: setId } }, headers }),
      ),
    onSuccess: () => invalidateQueryKeys(setKeys.getSet(setId)),
    onError: (error) => showErrorToast(error),
  });

  if (!learning && isError) {
    return (
      <EditorSection title={t`What we’ve learned`} subtitle={t`We couldn’t load this`}>
        <Button
          label={t`Try again`}
          variant="secondary"
          size="small"
          onPress={() => void refetch()}
        />
      </EditorSection>
    );
  }
  if (!learning) {
    return (
      <EditorSection title={t`What we’ve learned`}>
        <SkeletonPulse>
          <Skeleton className="h-4 w-3/4" />
        </SkeletonPulse>
      </EditorSection>
    );
  }

  async function confirmReset(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t`Reset what we’ve learned?`,
      message: t`This set will rank on your preferences alone. Your saved and dismissed homes stay.`,
      confirmLabel: t`Reset`,
      destructive: true,
    });
    if (isConfirmed) reset.mutate();
  }

  return (
    <EditorSection
      title={t`What we’ve learned`}
      subtitle={
        learning.tendencies.length === 0
          ? t`Nothing yet. As you save and dismiss homes, we’ll pick up on your taste.`
          : undefined
      }
    >
      {learning.tendencies.map((tendency) => {
        const description = describeTendency(tendency);
        const isPositive = tendency.direction === 'saves';
        return (
          <View key={description} className="flex-row gap-2.5">
            <Icon
              name={isPositive ? 'trending-up' : 'trending-down'}
              size={19}
              color={isPositive ? 'success' : 'muted'}
            />
            <Text variant="callout" className="flex-1">
              {description}
            </Text>
          </View>
        );
      })}
      {learning.homeCount > 0 && (
        <Button
          label={t`Reset learning`}
          variant="secondary"
          size="small"
          loading={reset.isPending}
          onPress={() => void confirmReset()}
        />
      )}
    </EditorSection>
  );
}
