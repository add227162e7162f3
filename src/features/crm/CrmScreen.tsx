import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import {
  Button,
  confirmAction,
  EmptyState,
  PagedList,
  PlaceholderScreen,
  Screen,
  showErrorToast,
  Text,
} from '@/ui';

import { ConnectionCard } from './ConnectionCard';
import { CrmForm } from './CrmForm';
import { DeliveryCard } from './DeliveryCard';
import {
  useCrmConnectionQuery,
  useDeliveriesQuery,
  useDisconnectMutation,
  type CrmConnection,
} from './queries';

export function CrmScreen() {
  const { t } = useLingui();
  const isEditing = useLocalSearchParams<{ mode?: string }>().mode === 'edit';
  const query = useCrmConnectionQuery();
  const connection = query.data;

  if (!connection) return <PlaceholderScreen title={t`Your CRM`} query={query} />;
  if (!connection.crmUrl || isEditing) return <CrmForm storedUrl={connection.crmUrl} />;
  return <DeliveryLog connection={connection} />;
}

function DeliveryLog({ connection }: { connection: CrmConnection }) {
  const { t } = useLingui();
  const deliveries = useDeliveriesQuery();
  const disconnectMutation = useDisconnectMutation();

  async function disconnectCrm() {
    const isConfirmed = await confirmAction({
      title: t`Disconnect your CRM?`,
      message: t`We’ll stop sending events and delete this log, including any that haven’t arrived.`,
      confirmLabel: t`Yes, disconnect`,
      destructive: true,
    });
    if (!isConfirmed) return;
    disconnectMutation.mutate(undefined, {
      onError: (error) => showErrorToast(error),
    });
  }

  return (
    <Screen
      title={t`Your CRM`}
      actions={
        <Button
          label={t`Disconnect`}
          variant="dangerText"
          size="small"
          loading={disconnectMutation.isPending}
          onPress={disconnectCrm}
        />
      }
    >
      <PagedList
        query={deliveries}
        gap={8}
        keyExtractor={(delivery) => delivery.id}
        renderItem={({ item }) => (
          <DeliveryCard delivery={item} maxAttempts={connection.maxAttempts} />
        )}
        ListHeaderComponent={
          <View className="gap-6 pb-3">
            <ConnectionCard key={connection.crmUrl} connection={connection} />
            <Text variant="title3" accessibilityRole="header">{t`Deliveries`}</Text>
          </View>
        }
        empty={
          <EmptyState
            icon="swap-horizontal-outline"
            title={t`Nothing sent yet`}
            message={t`New leads, preference changes, showing requests and offers will be listed here.`}
          />
        }
        endMessage={t`Sent events are listed for 30 days.`}
      />
    </Screen>
  );
}
