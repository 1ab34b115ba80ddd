import { type ReactElement, useState } from 'react';

import { useInviteRecipientMutation } from '@/api';
import { Panel, showToast, TextField } from '@/components';
import { useVehicleList } from '@/features/vehicles';
import { EMAIL_INPUT_PROPS } from '@/features/welcome';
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
      <Panel>
        <TextField
          {...EMAIL_INPUT_PROPS}
          // Autofill would offer the user's own address.
          autoComplete="off"
          name="email"
          label={t('recipients.form.email')}
          hint={t('recipients.form.emailHint')}
          placeholder={t('recipients.form.emailPlaceholder')}
          returnKeyType="done"
        />
      </Panel>
    </RecipientForm>
  );
}
