import type { ReactElement } from 'react';
import type { Schema } from 'yup';

import { Panel, TextField } from '@/components';
import { createEmailSchema, EMAIL_INPUT_PROPS } from '@/features/welcome';
import { type Translate, useTranslation } from '@/locales';

export function createInviteEmailSchema(t: Translate): Schema {
  return createEmailSchema(t).required(t('recipients.form.emailRequired'));
}

/** The invited person's address: the `email` field of a form. */
export function InviteEmailField({
  returnKeyType,
}: {
  returnKeyType: 'done' | 'send';
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel>
      <TextField
        {...EMAIL_INPUT_PROPS}
        // Autofill would offer the user's own address.
        autoComplete="off"
        name="email"
        label={t('recipients.form.email')}
        hint={t('recipients.form.emailHint')}
        placeholder={t('recipients.form.emailPlaceholder')}
        returnKeyType={returnKeyType}
      />
    </Panel>
  );
}
