import { type ReactElement, useState } from 'react';

import { api, getErrorMessage, useLeaveMembershipMutation } from '@/api';
import { ConfirmDialog, Row, showToast } from '@/components';
import { useTranslation } from '@/locales';

api.enhanceEndpoints({
  endpoints: {
    leaveMembership: { invalidatesTags: ['memberships', 'account', 'vehicles', 'alerts', 'fleet'] },
  },
});

interface LeaveRowProps {
  membershipId: string;
  /** The fleet's or the owner's name. */
  name: string;
  onLeft?: () => void;
}

export function LeaveRow({ membershipId, name, onLeft }: LeaveRowProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [leaveMembership, { isLoading }] = useLeaveMembershipMutation();

  async function handleLeave(): Promise<void> {
    const { error } = await leaveMembership({ membershipId });
    setIsConfirming(false);
    if (error) return showToast(getErrorMessage(error), 'error');
    showToast(t('invites.leave.done'));
    onLeft?.();
  }

  return (
    <>
      <Row
        icon="exit-to-app"
        label={t('invites.leave.action')}
        aria-label={t('invites.leave.label', { name })}
        destructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        icon="exit-to-app"
        title={t('invites.leave.title')}
        message={t('invites.leave.message', { name })}
        confirmLabel={t('invites.leave.action')}
        loading={isLoading}
        onConfirm={handleLeave}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
