import { type FormikContextType, type FormikValues, useFormik } from 'formik';
import { useState } from 'react';
import { object, type Schema } from 'yup';

import { getErrorCode, getErrorMessage, getInvalidFields } from '@/api';
import { haptics } from '@/components';
import { useTranslation } from '@/locales';

export interface RequestFormOptions<Values> {
  /** The keys are the request's field names, so that a refused field shows its error. */
  initialValues: Values;
  fieldSchemas: Partial<Record<keyof Values, Schema>>;
  sendRequest(values: Values): Promise<unknown>;
}

interface RequestForm<Values> {
  form: FormikContextType<Values>;
  /** The last request's error message, unless a field shows it. */
  errorMessage?: string;
}

export function useRequestForm<Values extends FormikValues>({
  initialValues,
  fieldSchemas,
  sendRequest,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();

  const form = useFormik({
    initialValues,
    validationSchema: object(fieldSchemas as Record<string, Schema>),
    async onSubmit(values, { setFieldError }) {
      setErrorMessage(undefined);
      try {
        await sendRequest(values);
      } catch (error) {
        haptics.error();
        const field = getInvalidFields(error).find((name) => name in fieldSchemas);
        if (!field) return setErrorMessage(getErrorMessage(error));
        const isMalformedEmail = field === 'email' && getErrorCode(error) === 'validation_failed';
        setFieldError(field, isMalformedEmail ? t('welcome.emailInvalid') : getErrorMessage(error));
      }
    },
  });

  return { form, errorMessage };
}
