import type { ReactElement } from 'react';

import { useChangePasswordMutation } from '@/api';
import { Panel, Section } from '@/components';
import { createNewPasswordSchema, createPasswordSchema } from '@/features/welcome';
import { useTranslation } from '@/locales';

import { CurrentPasswordField, NewPasswordField } from './fields';
import { SettingsFormScreen } from './SettingsFormScreen';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const [changePassword] = useChangePasswordMutation();

  return (
    <SettingsFormScreen
      title={t('welcome.password')}
      submitLabel={t('account.password.change')}
      successMessage={t('account.password.changed')}
      initialValues={{ currentPassword: '', newPassword: '' }}
      fieldSchemas={{
        currentPassword: createPasswordSchema(t),
        newPassword: createNewPasswordSchema(t),
      }}
      sendRequest={(passwordChange) => changePassword({ passwordChange }).unwrap()}
    >
      <Section footer={`${t('account.password.note')} ${t('account.password.forgotten')}`}>
        <Panel>
          <CurrentPasswordField returnKeyType="next" />
          <NewPasswordField name="newPassword" />
        </Panel>
      </Section>
    </SettingsFormScreen>
  );
}
