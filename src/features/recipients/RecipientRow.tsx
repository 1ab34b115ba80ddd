import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import {
  type Recipient,
  useRemoveRecipientMutation,
  useResendRecipientInviteMutation,
} from '@/api';
import {
  ActionSheet,
  Badge,
  ConfirmDialog,
  Icon,
  IconDisc,
  Row,
  showResultToast,
} from '@/components';
import { InviteStatusBadge } from '@/features/invites';
import { useTranslation } from '@/locales';

const MAX_NAMED_VEHICLE_COUNT = 3;

interface RecipientRowProps {
  recipient: Recipient;
  /** The plan no longer includes recipients, so removal is the only action. */
  isLocked: boolean;
}

export function RecipientRow({ recipient, isLocked }: RecipientRowProps): ReactElement {
  const { t, format } = useTranslation();
  const [overlay, setOverlay] = useState<'actions' | 'removal'>();
  const [resendInvite, resending] = useResendRecipientInviteMutation();
  const [removeRecipient, removal] = useRemoveRecipientMutation();
  const { id: recipientId, email, status, inviteExpired, inviteExpiresAt, vehicles } = recipient;
  const name = recipient.name ?? email;
  const isInvited = status === 'invited';
  const vehicleSummary =
    vehicles.length > 0 && vehicles.length <= MAX_NAMED_VEHICLE_COUNT
      ? vehicles.map(({ nickname }) => nickname).join(', ')
      : t('recipients.vehicleCount', { count: vehicles.length });

  function describeInvite(): string {
    if (!inviteExpiresAt) return email;
    const date = format.date(inviteExpiresAt);
    return t(inviteExpired ? 'recipients.expiredOn' : 'recipients.validUntil', { date });
  }

  async function handleResend(): Promise<void> {
    const { error } = await resendInvite({ recipientId });
    showResultToast(error, t('recipients.sent', { email }));
  }

  async function handleRemove(): Promise<void> {
    const { error } = await removeRecipient({ recipientId });
    setOverlay(undefined);
    showResultToast(error, t('recipients.removal.done', { name }));
  }

  return (
    <>
      <Row
        emphasis="medium"
        leading={<IconDisc icon={isInvited ? 'email-outline' : 'account'} />}
        label={name}
        description={vehicleSummary}
        trailing={<Icon name="dots-vertical" />}
        loading={resending.isLoading}
        accessibilityHint={t('common.moreActions')}
        onPress={() => setOverlay('actions')}
      >
        {isLocked ? (
          <Badge icon="pause" label={t('invites.status.paused')} />
        ) : (
          <InviteStatusBadge status={status} inviteExpired={inviteExpired} />
        )}
      </Row>
      <ActionSheet
        visible={overlay === 'actions'}
        title={name}
        description={describeInvite()}
        // The sheet also reports closing after one of its actions has opened the dialog.
        onClose={() => setOverlay((current) => (current === 'actions' ? undefined : current))}
        actions={[
          !isLocked && {
            icon: 'car-multiple',
            label: t('recipients.chooseVehicles'),
            onPress: () => router.push(`/recipients/${recipientId}`),
          },
          !isLocked &&
            isInvited && {
              icon: 'email-sync-outline',
              label: t('recipients.resend'),
              onPress: handleResend,
            },
          {
            icon: 'account-remove-outline',
            label: t('common.remove'),
            destructive: true,
            onPress: () => setOverlay('removal'),
          },
        ]}
      />
      <ConfirmDialog
        visible={overlay === 'removal'}
        destructive
        icon="account-remove-outline"
        title={t('recipients.removal.title', { name })}
        message={t(isInvited ? 'recipients.removal.invited' : 'recipients.removal.active')}
        confirmLabel={t('common.remove')}
        loading={removal.isLoading}
        onConfirm={handleRemove}
        onCancel={() => setOverlay(undefined)}
      />
    </>
  );
}
