import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorCode, getErrorMessage } from '@/api';
import {
  Banner,
  Button,
  Logo,
  Panel,
  PasswordField,
  ScalePressable,
  Screen,
  SegmentedControl,
  Text,
  TextField,
} from '@/components';
import { useTranslation } from '@/locales';
import { selectIsSessionExpired, useAppSelector } from '@/store';
import { sizes, spacing } from '@/theme';

import { EMAIL_INPUT_PROPS, MIN_PASSWORD_LENGTH } from './credentialFields';
import { type FormMode, useCredentialsForm } from './useCredentialsForm';
import { usePrivacyLink } from './usePrivacyLink';

const FORM_MODES: FormMode[] = ['signIn', 'signUp'];

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const openPrivacyPage = usePrivacyLink();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const { form, mode, setMode, submitError } = useCredentialsForm();
  const isSignUp = mode === 'signUp';
  const hasError = submitError !== undefined;
  const canRetry = hasError && getErrorCode(submitError) !== 'invalid_credentials';

  return (
    <Screen>
      <View style={styles.introduction}>
        <Logo size={80} />
        <Text variant="title" role="heading" style={styles.name}>
          Kerbnote
        </Text>
        <Text color="textSecondary" align="center">
          {t('welcome.tagline')}
        </Text>
      </View>

      <SegmentedControl
        options={FORM_MODES.map((value) => ({ value, label: t(`welcome.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {isSessionExpired && !isSignUp && !hasError && (
        <Banner message={t('errors.unauthenticated')} />
      )}

      <FormikProvider value={form}>
        <Panel>
          {isSignUp && (
            <TextField
              name="name"
              label={t('welcome.name')}
              autoCapitalize="words"
              autoComplete="name"
              returnKeyType="next"
            />
          )}
          <TextField
            name="email"
            label={t('welcome.email')}
            {...EMAIL_INPUT_PROPS}
            textContentType="username"
            returnKeyType="next"
          />
          <PasswordField
            name="password"
            label={t('welcome.password')}
            hint={isSignUp ? t('welcome.passwordHint', { limit: MIN_PASSWORD_LENGTH }) : undefined}
            autoComplete={isSignUp ? 'new-password' : 'current-password'}
            returnKeyType="go"
          />
        </Panel>
      </FormikProvider>

      {hasError && <Banner tone="error" message={getErrorMessage(submitError)} />}
      <View style={styles.actions}>
        <Button
          label={t(canRetry ? 'common.retry' : `welcome.${mode}`)}
          loading={form.isSubmitting}
          onPress={form.submitForm}
        />
        {!isSignUp && (
          <Button
            label={t('welcome.forgotPassword')}
            variant="text"
            compact
            onPress={() =>
              router.push({ pathname: '/forgot-password', params: { email: form.values.email } })
            }
          />
        )}
        <ScalePressable role="link" onPress={openPrivacyPage} style={styles.privacyLink}>
          <Text variant="secondary" color="textSecondary" align="center" style={styles.underline}>
            {t('welcome.privacy')}
          </Text>
        </ScalePressable>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', paddingTop: spacing.xl, paddingBottom: spacing.md },
  name: { marginTop: spacing.lg, marginBottom: spacing.xs },
  actions: { gap: spacing.xs },
  privacyLink: { alignSelf: 'center', justifyContent: 'center', minHeight: sizes.touchTarget },
  underline: { textDecorationLine: 'underline' },
});
