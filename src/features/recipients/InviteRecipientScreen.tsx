import { type ReactElement, useState } from 'react';

import { useInviteRecipientMutation } from '@/api';
import { showToast } from '@/components';
import { InviteEmailField } from '@/features/invites';
import { useVehicleList } from '@/features/vehicles';
import { useTranslation } from '@/locales';

import { RecipientForm } from './RecipientForm';

export function InviteRecipientScreen(): ReactElement {
  const { t } = useTranslation();
  const [inviteRecipient] = useInviteRecipientMutation();
  const { vehicles } = useVehicleList();
  const [initialValues] = useState(() => {
    const ownIds = vehicles.filter(({ role }) => role === 'owner').map(({ id }) => id);
    return { email: '', vehicleIds: ownIds.length === 1 ? ownIds : [] };
  });

  return (
    <RecipientForm
      title={t('recipients.invite')}
      submitLabel={t('recipients.form.send')}
      initialValues={initialValues}
      onSave={async (recipientCreate) => {
        const { email } = await inviteRecipient({ recipientCreate }).unwrap();
        showToast(t('recipients.sent', { email }));
      }}
    >
      <InviteEmailField returnKeyType="done" />
    </RecipientForm>
  );
}
