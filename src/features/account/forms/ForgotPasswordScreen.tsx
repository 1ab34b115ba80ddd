import Constants from 'expo-constants';
import { useLocalSearchParams } from 'expo-router';
import { FormikProvider } from 'formik';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useRequestPasswordResetMutation, useResetPasswordMutation } from '@/api';
import {
  Banner,
  Button,
  Panel,
  Screen,
  Section,
  showToast,
  StatusMessage,
  TextField,
  useRequestForm,
} from '@/components';
import { createEmailSchema, createNewPasswordSchema, EMAIL_INPUT_PROPS } from '@/features/welcome';
import { useTranslation } from '@/locales';
import { startSession, useAppDispatch } from '@/store';

import { CodeField, createCodeSchema, NewPasswordField } from './fields';
import { ResendCodeButton } from './ResendCodeButton';

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const params = useLocalSearchParams<{ email?: string }>();
  const [isCodeStep, setIsCodeStep] = useState(false);
  const [requestReset] = useRequestPasswordResetMutation();
  const [resetPassword] = useResetPasswordMutation();
  const sendCode = (email: string): Promise<unknown> =>
    requestReset({ passwordResetRequest: { email } }).unwrap();

  const addressStep = useRequestForm({
    initialValues: { email: params.email ?? '' },
    fieldSchemas: { email: createEmailSchema(t) },
    sendRequest: (values) => sendCode(values.email).then(() => setIsCodeStep(true)),
  });
  const email = addressStep.form.values.email.trim();

  const codeStep = useRequestForm({
    initialValues: { code: '', password: '' },
    fieldSchemas: { code: createCodeSchema(t), password: createNewPasswordSchema(t) },
    async sendRequest(values) {
      const passwordReset = { ...values, email, deviceName: Constants.deviceName };
      await dispatch(startSession(await resetPassword({ passwordReset }).unwrap()));
      showToast(t('account.password.changed'), 'success');
    },
  });

  async function skipToCodeStep(): Promise<void> {
    const errors = await addressStep.form.setFieldTouched('email');
    if (!errors?.email) setIsCodeStep(true);
  }

  const { form, errorMessage } = isCodeStep ? codeStep : addressStep;
  return (
    <Screen title={t('account.reset.title')}>
      {isCodeStep ? (
        <FormikProvider key="code" value={codeStep.form}>
          <StatusMessage
            icon="email-fast-outline"
            title={t('account.code.checkInbox')}
            message={t('account.reset.codeSent', { email })}
          />
          <Section footer={t('account.password.note')}>
            <Panel>
              <CodeField returnKeyType="next" />
              <NewPasswordField name="password" />
            </Panel>
          </Section>
        </FormikProvider>
      ) : (
        <FormikProvider key="address" value={addressStep.form}>
          <StatusMessage
            icon="lock-reset"
            title={t('welcome.forgotPassword')}
            message={t('account.reset.introduction')}
          />
          <Panel>
            <TextField
              name="email"
              label={t('welcome.email')}
              {...EMAIL_INPUT_PROPS}
              returnKeyType="send"
            />
          </Panel>
        </FormikProvider>
      )}

      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button
        label={t(isCodeStep ? 'account.reset.submit' : 'account.reset.sendCode')}
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
      <View>
        {isCodeStep && <ResendCodeButton sendCode={() => sendCode(email)} />}
        <Button
          label={t(isCodeStep ? 'account.code.useOtherAddress' : 'account.reset.haveCode')}
          variant="text"
          compact
          onPress={isCodeStep ? () => setIsCodeStep(false) : skipToCodeStep}
        />
      </View>
    </Screen>
  );
}
