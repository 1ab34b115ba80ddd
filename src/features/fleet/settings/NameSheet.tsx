import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';

import { getErrorMessage, useUpdateFleetMutation } from '@/api';
import { Button, createTextSchema, Panel, Sheet, showToast, TextField } from '@/components';
import { useTranslation } from '@/locales';

import type { FleetProps } from '../shared/FleetScope';

const MAX_NAME_LENGTH = 60;

/** A sheet that is open while it is mounted. */
export function NameSheet({ fleet, onClose }: FleetProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [updateFleet] = useUpdateFleetMutation();
  const formik = useFormik({
    initialValues: { name: fleet.isNamed ? fleet.name : '' },
    validationSchema: object({
      name: createTextSchema(t, MAX_NAME_LENGTH).required(t('common.field.required')),
    }),
    async onSubmit(fleetUpdate, { setErrors }) {
      const { error } = await updateFleet({ fleetId: fleet.id, fleetUpdate });
      if (error) return setErrors({ name: getErrorMessage(error) });
      onClose();
      showToast(t('fleet.settings.nameSaved'));
    },
  });

  return (
    <FormikProvider value={formik}>
      <Sheet visible title={t('fleet.feed.nameFleet')} isDirty={formik.dirty} onClose={onClose}>
        <Panel>
          <TextField
            name="name"
            label={t('fleet.settings.name')}
            hint={t('fleet.settings.nameHint')}
            limit={MAX_NAME_LENGTH}
            autoCapitalize="words"
            returnKeyType="go"
          />
        </Panel>
        <Button
          label={t('common.save')}
          loading={formik.isSubmitting}
          onPress={formik.submitForm}
        />
      </Sheet>
    </FormikProvider>
  );
}
