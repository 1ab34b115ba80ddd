import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useListRecipientsQuery, useUpdateRecipientMutation } from '@/api';
import {
  IconDisc,
  navigateBack,
  Panel,
  QueryState,
  Row,
  Screen,
  showToast,
  StatusMessage,
} from '@/components';
import { useTranslation } from '@/locales';

import { RecipientForm } from './RecipientForm';

export function RecipientVehiclesScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: recipientId } = useLocalSearchParams<{ id: string }>();
  const query = useListRecipientsQuery();
  const [updateRecipient] = useUpdateRecipientMutation();
  const recipient = query.data?.items.find(({ id }) => id === recipientId);
  const title = t('recipients.chooseVehicles');

  if (!recipient) {
    return (
      <Screen title={title}>
        <QueryState query={query}>
          {() => (
            <StatusMessage
              icon="account-off-outline"
              title={t('recipients.missing')}
              action={{ label: t('common.back'), onPress: navigateBack }}
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  const { name, email, vehicles } = recipient;
  return (
    <RecipientForm
      title={title}
      submitLabel={t('common.save')}
      initialValues={{ email, vehicleIds: vehicles.map(({ id }) => id) }}
      onSave={async ({ vehicleIds }) => {
        await updateRecipient({ recipientId, recipientUpdate: { vehicleIds } }).unwrap();
        showToast(t('recipients.form.saved'));
      }}
    >
      <Panel>
        <Row
          accessible
          emphasis="medium"
          leading={<IconDisc icon="account" />}
          label={name ?? email}
          description={name ? email : undefined}
        />
      </Panel>
    </RecipientForm>
  );
}
