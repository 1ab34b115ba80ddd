import { type FormikContextType, type FormikValues, useFormik } from 'formik';
import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { object, type Schema } from 'yup';

import { getErrorCode, getErrorMessage, getInvalidFields } from '@/api';
import { useTranslation } from '@/locales';

import { haptics } from '../feedback/haptics';

export interface RequestFormOptions<Values> {
  /** The keys are the request's field names, so that a refused field shows its error. */
  initialValues: Values;
  fieldSchemas: Partial<Record<keyof Values, Schema>>;
  sendRequest(values: Values): Promise<unknown>;
  /** Returns the field that shows an error which names none. */
  getErrorField?(error: unknown): (keyof Values & string) | undefined;
}

interface RequestForm<Values> {
  form: FormikContextType<Values>;
  /** The last request's error, unless a field shows it. */
  error: unknown;
  errorMessage?: string;
}

export function useRequestForm<Values extends FormikValues>({
  initialValues,
  fieldSchemas,
  sendRequest,
  getErrorField,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const { t } = useTranslation();
  const [requestError, setRequestError] = useState<unknown>();

  const form = useFormik({
    initialValues,
    validationSchema: object(fieldSchemas as Record<string, Schema>),
    async onSubmit(values, { setFieldError }) {
      setRequestError(undefined);
      void KeyboardController.dismiss();
      try {
        await sendRequest(values);
      } catch (error) {
        haptics.error();
        const field =
          getInvalidFields(error).find((name) => name in fieldSchemas) ?? getErrorField?.(error);
        if (!field) return setRequestError(error);
        const isMalformedEmail = field === 'email' && getErrorCode(error) === 'validation_failed';
        setFieldError(field, isMalformedEmail ? t('welcome.emailInvalid') : getErrorMessage(error));
      }
    },
  });
  return {
    form,
    error: requestError,
    errorMessage: requestError ? getErrorMessage(requestError) : undefined,
  };
}
