import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { getErrorMessage } from '@/api';
import { Button, Card, IconCircle, Notice, Text, useIsLargeText } from '@/ui';

import { describeFailure } from './labels';
import { useSendTestMutation, type CrmConnection } from './queries';

function TestResult({
  mutation: { data, error },
}: {
  mutation: ReturnType<typeof useSendTestMutation>;
}) {
  const { t } = useLingui();
  if (error) return <Notice tone="danger" message={getErrorMessage(error)} />;
  if (!data) return null;
  return data.error ? (
    <Notice
      tone="danger"
      title={t`The test failed`}
      message={describeFailure(data.error, data.statusCode)}
    />
  ) : (
    <Notice
      tone="success"
      title={t`Test delivered`}
      message={t`Your CRM received the test event.`}
    />
  );
}

export function ConnectionCard({ connection }: { connection: CrmConnection }) {
  const { t } = useLingui();
  const testMutation = useSendTestMutation();
  const isLargeText = useIsLargeText();
  const hasFailures = connection.failedDeliveryCount > 0;

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        {!isLargeText && (
          <IconCircle
            name={hasFailures ? 'warning' : 'link'}
            tone={hasFailures ? 'warning' : 'accent'}
          />
        )}
        <View className="flex-1">
          <Text variant="bodyStrong">
            {hasFailures ? t`Some events didn’t arrive` : t`Sending events to`}
          </Text>
          <Text variant="footnote" color="secondary" numberOfLines={1} ellipsizeMode="middle">
            {connection.crmUrl}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t`Send test`}
          icon="paper-plane-outline"
          size="small"
          loading={testMutation.isPending}
          className="grow"
          onPress={() => testMutation.mutate()}
        />
        <Button
          label={t`Edit`}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => router.push('/crm?mode=edit')}
        />
      </View>
      <TestResult mutation={testMutation} />
    </Card>
  );
}
