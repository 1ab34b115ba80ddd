import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';

import {
  type FleetInvite,
  type FleetMember,
  getErrorMessage,
  useInviteFleetMemberMutation,
} from '@/api';
import { Button, CheckRow, Panel, Sheet, showToast, TextField } from '@/components';
import { ROLE_ICONS } from '@/features/invites';
import { createEmailSchema, EMAIL_INPUT_PROPS } from '@/features/welcome';
import { useTranslation } from '@/locales';

import type { FleetProps } from '../shared/FleetScope';

const ROLES = ['driver', 'manager'] as const;

interface InviteSheetProps extends FleetProps {
  /** Limits the sheet to inviting a driver, and replaces its confirmation. */
  onDriverInvited?: (driver: FleetMember) => void;
  onClose: () => void;
}

/** A sheet that is open while it is mounted. */
export function InviteSheet({ fleet, onDriverInvited, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation();
  const [inviteMember] = useInviteFleetMemberMutation();
  const formik = useFormik<Required<FleetInvite>>({
    initialValues: { email: '', role: 'driver' },
    validationSchema: object({ email: createEmailSchema(t) }),
    async onSubmit(fleetInvite, { setErrors }) {
      const { data: member, error } = await inviteMember({ fleetId: fleet.id, fleetInvite });
      if (!member) return setErrors({ email: getErrorMessage(error) });
      onClose();
      if (onDriverInvited) onDriverInvited(member);
      else showToast(t('recipients.sent', { email: member.email }));
    },
  });

  return (
    <FormikProvider value={formik}>
      <Sheet
        visible
        title={t(onDriverInvited ? 'fleet.assign.invite' : 'fleet.invite.title')}
        isDirty={formik.values.email !== ''}
        onClose={onClose}
      >
        <Panel>
          <TextField
            {...EMAIL_INPUT_PROPS}
            name="email"
            label={t('recipients.form.email')}
            hint={t('recipients.form.emailHint')}
            autoComplete="off"
            returnKeyType="send"
          />
        </Panel>
        {!onDriverInvited && (
          <Panel role="radiogroup">
            {ROLES.map((role) => (
              <CheckRow
                key={role}
                role="radio"
                icon={ROLE_ICONS[role]}
                label={t(`fleet.role.${role}`)}
                description={t(`fleet.invite.${role}`)}
                checked={formik.values.role === role}
                onChange={() => formik.setFieldValue('role', role)}
              />
            ))}
          </Panel>
        )}
        <Button
          label={t('recipients.form.send')}
          loading={formik.isSubmitting}
          onPress={formik.submitForm}
        />
      </Sheet>
    </FormikProvider>
  );
}
