import Constants from 'expo-constants';
import { type FormikContextType, useFormik } from 'formik';
import { useState } from 'react';
import { object } from 'yup';

import {
  getErrorCode,
  getErrorMessage,
  getInvalidFields,
  useSignInMutation,
  useSignUpMutation,
} from '@/api';
import { haptics } from '@/components';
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
  const [submitError, setSubmitError] = useState<unknown>();
  const [signIn] = useSignInMutation();
  const [signUp] = useSignUpMutation();

  const form = useFormik({
    initialValues: INITIAL_VALUES,
    validationSchema: object({
      email: createEmailSchema(t),
      ...(mode === 'signUp'
        ? { name: createNameSchema(t), password: createNewPasswordSchema(t) }
        : { password: createPasswordSchema(t) }),
    }),
    async onSubmit({ name, email, password }, { setFieldError }) {
      const credentials = { email, password, deviceName: Constants.deviceName };
      setSubmitError(undefined);
      try {
        const request =
          mode === 'signUp'
            ? signUp({ signUpRequest: { ...credentials, name, language } })
            : signIn({ signInRequest: credentials });
        await dispatch(startSession(await request.unwrap()));
      } catch (error) {
        haptics.error();
        if (!getInvalidFields(error).includes('email')) return setSubmitError(error);
        const isMalformed = getErrorCode(error) === 'validation_failed';
        setFieldError('email', isMalformed ? t('welcome.emailInvalid') : getErrorMessage(error));
      }
    },
  });

  return {
    form,
    mode,
    submitError,
    setMode(nextMode) {
      setMode(nextMode);
      setSubmitError(undefined);
      form.resetForm({ values: form.values });
    },
  };
}
