import Constants from 'expo-constants';
import type { FormikContextType } from 'formik';
import { useState } from 'react';

import { useSignInMutation, useSignUpMutation } from '@/api';
import { useRequestForm } from '@/components';
import { useTranslation } from '@/locales';
import { selectIsSessionExpired, startSession, useAppDispatch, useAppSelector } from '@/store';

import {
  createEmailSchema,
  createNameSchema,
  createNewPasswordSchema,
  createPasswordSchema,
} from './credentialFields';

export type FormMode = 'signIn' | 'signUp';

const INITIAL_VALUES = { name: '', email: '', password: '' };

interface CredentialsForm {
  form: FormikContextType<typeof INITIAL_VALUES>;
  mode: FormMode;
  setMode(mode: FormMode): void;
  /** The last submission's error, unless a field shows it. */
  submitError: unknown;
}

export function useCredentialsForm(): CredentialsForm {
  const { t, language } = useTranslation();
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const [mode, setMode] = useState<FormMode>(isSessionExpired ? 'signIn' : 'signUp');
  const [signIn] = useSignInMutation();
  const [signUp] = useSignUpMutation();

  const { form, error, setError } = useRequestForm({
    initialValues: INITIAL_VALUES,
    fieldSchemas: {
      email: createEmailSchema(t),
      ...(mode === 'signUp'
        ? { name: createNameSchema(t), password: createNewPasswordSchema(t) }
        : { password: createPasswordSchema(t) }),
    },
    async sendRequest({ name, email, password }) {
      const credentials = { email, password, deviceName: Constants.deviceName };
      const request =
        mode === 'signUp'
          ? signUp({ signUpRequest: { ...credentials, name, language } })
          : signIn({ signInRequest: credentials });
      await dispatch(startSession(await request.unwrap()));
    },
  });

  return {
    form,
    mode,
    submitError: error,
    setMode(nextMode) {
      setMode(nextMode);
      setError(undefined);
      form.resetForm({ values: form.values });
    },
  };
}
