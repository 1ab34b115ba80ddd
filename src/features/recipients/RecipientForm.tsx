import { FormikProvider } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { array } from 'yup';

import { getErrorCode, type RecipientCreate } from '@/api';
import { Banner, Button, navigateBack, useDiscardGuard, useRequestForm } from '@/components';
import { createInviteEmailSchema } from '@/features/invites';
import { VehicleChecklistScreen } from '@/features/plans';
import { useTranslation } from '@/locales';

interface RecipientFormProps {
  title: string;
  submitLabel: string;
  initialValues: RecipientCreate;
  /** Rejects with the API error. */
  onSave: (values: RecipientCreate) => Promise<void>;
  /** Above the vehicle list: the e-mail field, or the person whose vehicles these are. */
  children: ReactNode;
}

export function RecipientForm({
  title,
  submitLabel,
  initialValues,
  onSave,
  children,
}: RecipientFormProps): ReactElement {
  const { t } = useTranslation();
  const { form: formik, errorMessage: saveError } = useRequestForm({
    initialValues,
    fieldSchemas: {
      email: createInviteEmailSchema(t),
      vehicleIds: array().min(1, t('recipients.form.vehicleRequired')),
    },
    async sendRequest(values): Promise<void> {
      await onSave({ ...values, email: values.email.trim() });
      guard.allowExit();
      navigateBack();
    },
    getErrorField: (error) =>
      ['already_invited', 'invite_to_self'].includes(getErrorCode(error) ?? '')
        ? 'email'
        : undefined,
  });
  const guard = useDiscardGuard(formik.dirty);
  const vehicleError = formik.submitCount > 0 ? formik.errors.vehicleIds?.toString() : undefined;
  const errorMessage = vehicleError ?? saveError;

  return (
    <FormikProvider value={formik}>
      <VehicleChecklistScreen
        title={title}
        header={children}
        heading={t('recipients.form.vehicles')}
        selectedIds={formik.values.vehicleIds}
        onChange={(vehicleIds) => formik.setFieldValue('vehicleIds', vehicleIds)}
        footer={
          <>
            {errorMessage && <Banner tone="error" message={errorMessage} />}
            <Button label={submitLabel} loading={formik.isSubmitting} onPress={formik.submitForm} />
          </>
        }
      >
        {guard.dialog}
      </VehicleChecklistScreen>
    </FormikProvider>
  );
}
