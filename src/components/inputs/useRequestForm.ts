import { type FormikContextType, type FormikValues, useFormik } from 'formik';
import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { type ISchema, object } from 'yup';

import { getErrorCode, getErrorMessage, getInvalidFields } from '@/api';
import { useTranslation } from '@/locales';

import { haptics } from '../feedback/haptics';

interface FieldError {
  /** A Formik path, such as `address.city`. */
  field: string;
  message: string;
}

export interface RequestFormOptions<Values> {
  /** The keys are the request's field names, so that a refused field shows its error. */
  initialValues: Values;
  fieldSchemas: Partial<Record<keyof Values, ISchema<unknown>>>;
  sendRequest(values: Values): Promise<unknown>;
  /** Returns the field that shows an error which names none. */
  getErrorField?(error: unknown): (keyof Values & string) | undefined;
  /** Like `getErrorField`, for a nested field or a message of the form's own. Takes precedence. */
  getFieldError?(error: unknown): FieldError | undefined;
}

interface RequestForm<Values> {
  form: FormikContextType<Values>;
  /** The last request's error, unless a field shows it. */
  error: unknown;
  errorMessage?: string;
  /** Replaces `error`. Undefined clears it. */
  setError(error: unknown): void;
}

export function useRequestForm<Values extends FormikValues>({
  initialValues,
  fieldSchemas,
  sendRequest,
  getErrorField,
  getFieldError,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const { t } = useTranslation();
  const [requestError, setRequestError] = useState<unknown>();

  function getDefaultFieldError(error: unknown): FieldError | undefined {
    const field =
      getInvalidFields(error).find((name) => name in fieldSchemas) ?? getErrorField?.(error);
    if (!field) return undefined;
    const isMalformedEmail = field === 'email' && getErrorCode(error) === 'validation_failed';
    return {
      field,
      message: isMalformedEmail ? t('welcome.emailInvalid') : getErrorMessage(error),
    };
  }

  const form = useFormik({
    initialValues,
    validationSchema: object(fieldSchemas as Record<string, ISchema<unknown>>),
    async onSubmit(values, { setFieldError }) {
      setRequestError(undefined);
      void KeyboardController.dismiss();
      try {
        await sendRequest(values);
      } catch (error) {
        haptics.error();
        const fieldError = getFieldError?.(error) ?? getDefaultFieldError(error);
        if (fieldError) setFieldError(fieldError.field, fieldError.message);
        else setRequestError(error);
      }
    },
  });
  return {
    form,
    error: requestError,
    errorMessage: requestError ? getErrorMessage(requestError) : undefined,
    setError: setRequestError,
  };
}
