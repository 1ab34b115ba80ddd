import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import { array, object } from 'yup';

import { getErrorCode, getErrorMessage, getInvalidFields, type RecipientCreate } from '@/api';
import { Banner, Button, haptics, navigateBack, useDiscardGuard } from '@/components';
import { VehicleChecklistScreen } from '@/features/plans';
import { createEmailSchema } from '@/features/welcome';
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
  const [saveError, setSaveError] = useState<string>();
  const formik = useFormik({
    initialValues,
    validationSchema: object({
      email: createEmailSchema(t).required(t('recipients.form.emailRequired')),
      vehicleIds: array().min(1, t('recipients.form.vehicleRequired')),
    }),
    async onSubmit(values, { setFieldError }): Promise<void> {
      setSaveError(undefined);
      void KeyboardController.dismiss();
      try {
        await onSave({ ...values, email: values.email.trim() });
        guard.allowExit();
        navigateBack();
      } catch (error) {
        haptics.error();
        const code = getErrorCode(error);
        if (code === 'already_invited' || code === 'invite_to_self') {
          setFieldError('email', getErrorMessage(error));
        } else if (getInvalidFields(error).includes('email')) {
          setFieldError('email', t('welcome.emailInvalid'));
        } else {
          setSaveError(getErrorMessage(error));
        }
      }
    },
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
