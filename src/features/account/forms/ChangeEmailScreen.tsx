import type { ReactElement } from 'react';

import { useChangeEmailMutation } from '@/api';
import { Panel, Section, TextField } from '@/components';
import { createEmailSchema, createPasswordSchema, EMAIL_INPUT_PROPS } from '@/features/welcome';
import { useTranslation } from '@/locales';

import { CurrentPasswordField } from './fields';
import { SettingsFormScreen } from './SettingsFormScreen';

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const [changeEmail] = useChangeEmailMutation();

  return (
    <SettingsFormScreen
      title={t('welcome.email')}
      submitLabel={t('account.email.change')}
      successMessage={t('account.email.changed')}
      initialValues={{ email: '', currentPassword: '' }}
      fieldSchemas={{ email: createEmailSchema(t), currentPassword: createPasswordSchema(t) }}
      sendRequest={(emailChange) => changeEmail({ emailChange }).unwrap()}
    >
      <Section footer={t('account.email.changeNote')}>
        <Panel>
          <TextField
            name="email"
            label={t('account.email.new')}
            {...EMAIL_INPUT_PROPS}
            returnKeyType="next"
          />
          <CurrentPasswordField returnKeyType="go" />
        </Panel>
      </Section>
    </SettingsFormScreen>
  );
}
