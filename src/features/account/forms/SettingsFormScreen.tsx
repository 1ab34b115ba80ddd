import { FormikProvider, type FormikValues } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import {
  Banner,
  Button,
  navigateBack,
  type RequestFormOptions,
  Screen,
  showToast,
  useDiscardGuard,
  useRequestForm,
} from '@/components';

interface SettingsFormScreenProps<Values> extends RequestFormOptions<Values> {
  title: string;
  submitLabel: string;
  successMessage: string;
  children: ReactNode;
}

/** A form that returns to the previous screen once its request has succeeded. */
export function SettingsFormScreen<Values extends FormikValues>({
  title,
  submitLabel,
  successMessage,
  children,
  sendRequest,
  ...options
}: SettingsFormScreenProps<Values>): ReactElement {
  const { form, errorMessage } = useRequestForm({
    ...options,
    async sendRequest(values) {
      await sendRequest(values);
      showToast(successMessage, 'success');
      guard.allowExit();
      navigateBack();
    },
  });
  const guard = useDiscardGuard(form.dirty);

  return (
    <Screen
      title={title}
      footer={
        <>
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          <Button label={submitLabel} loading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <FormikProvider value={form}>{children}</FormikProvider>
      {guard.dialog}
    </Screen>
  );
}
