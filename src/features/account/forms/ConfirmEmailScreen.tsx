import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useConfirmEmailMutation, useRequestEmailConfirmationMutation } from '@/api';
import { Button, Panel, StatusMessage } from '@/components';
import { useTranslation } from '@/locales';

import { AccountLoader } from './AccountLoader';
import { CodeField, createCodeSchema } from './fields';
import { ResendCodeButton } from './ResendCodeButton';
import { SettingsFormScreen } from './SettingsFormScreen';

export function ConfirmEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const [confirmEmail] = useConfirmEmailMutation();
  const [requestConfirmation] = useRequestEmailConfirmationMutation();
  const title = t('account.email.confirm');

  return (
    <AccountLoader title={title}>
      {({ email }) => (
        <SettingsFormScreen
          title={title}
          submitLabel={t('account.email.submitCode')}
          successMessage={t('account.email.confirmed')}
          initialValues={{ code: '' }}
          fieldSchemas={{ code: createCodeSchema(t) }}
          sendRequest={(emailConfirmation) => confirmEmail({ emailConfirmation }).unwrap()}
        >
          <StatusMessage
            icon="email-fast-outline"
            title={t('account.code.checkInbox')}
            message={t('account.email.codeSent', { email })}
          />
          <Panel>
            <CodeField returnKeyType="go" />
          </Panel>
          <View>
            <ResendCodeButton sendCode={() => requestConfirmation().unwrap()} />
            <Button
              label={t('account.code.useOtherAddress')}
              variant="text"
              compact
              onPress={() => router.push('/account/email')}
            />
          </View>
        </SettingsFormScreen>
      )}
    </AccountLoader>
  );
}
