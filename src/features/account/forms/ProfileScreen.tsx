import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useUpdateAccountMutation } from '@/api';
import { LinkRow, Panel, Section, TextField } from '@/components';
import { createNameSchema } from '@/features/welcome';
import { useTranslation } from '@/locales';

import { AccountLoader } from './AccountLoader';
import { SettingsFormScreen } from './SettingsFormScreen';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const [updateAccount] = useUpdateAccountMutation();
  const title = t('account.profile.title');

  return (
    <AccountLoader title={title}>
      {(account) => (
        <SettingsFormScreen
          title={title}
          submitLabel={t('common.save')}
          successMessage={t('account.profile.saved')}
          initialValues={{ name: account.name }}
          fieldSchemas={{ name: createNameSchema(t) }}
          sendRequest={(accountUpdate) => updateAccount({ accountUpdate }).unwrap()}
        >
          <Section footer={t('account.profile.note')}>
            <Panel>
              <TextField
                name="name"
                label={t('welcome.name')}
                autoCapitalize="words"
                autoComplete="name"
                returnKeyType="go"
              />
            </Panel>
          </Section>
          <Panel>
            <LinkRow
              icon="email-edit-outline"
              label={t('account.email.change')}
              description={account.email}
              onPress={() => router.push('/account/email')}
            />
          </Panel>
        </SettingsFormScreen>
      )}
    </AccountLoader>
  );
}
