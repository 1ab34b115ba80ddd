import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';

import { type FleetInvite, type FleetMember, useInviteFleetMemberMutation } from '@/api';
import { Button, CheckRow, Panel, Sheet, showToast, useRequestForm } from '@/components';
import { createInviteEmailSchema, InviteEmailField, ROLE_ICONS } from '@/features/invites';
import { useTranslation } from '@/locales';

import type { FleetProps } from '../common/FleetScope';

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
  const { form: formik } = useRequestForm<Required<FleetInvite>>({
    initialValues: { email: '', role: 'driver' },
    fieldSchemas: { email: createInviteEmailSchema(t) },
    getErrorField: () => 'email',
    async sendRequest(fleetInvite) {
      const member = await inviteMember({ fleetId: fleet.id, fleetInvite }).unwrap();
      onClose();
      if (onDriverInvited) onDriverInvited(member);
      else showToast(t('recipients.sent', { email: member.email }));
    },
  });

  return (
    <FormikProvider value={formik}>
      <Sheet
        visible
        title={t(onDriverInvited ? 'fleet.assign.invite' : 'recipients.invite')}
        isDirty={formik.values.email !== ''}
        onClose={onClose}
      >
        <InviteEmailField returnKeyType="send" />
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
