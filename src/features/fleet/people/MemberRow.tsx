import { type ReactElement, useState } from 'react';

import {
  type FleetMember,
  useRemoveFleetMemberMutation,
  useResendFleetInviteMutation,
} from '@/api';
import { ActionSheet, ConfirmDialog, Icon, Row, showResultToast } from '@/components';
import { useTranslation } from '@/locales';

import type { ConsoleNavigation } from '../common/filters';
import type { FleetProps } from '../common/FleetScope';
import { getPersonName, PendingBadge, PersonDisc } from '../common/people';

interface MemberRowProps extends FleetProps, ConsoleNavigation {
  member: FleetMember;
}

export function MemberRow({
  fleet,
  member,
  onShowAlerts,
  onShowVehicles,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);
  const [resendInvite, resending] = useResendFleetInviteMutation();
  const [removeMember, removal] = useRemoveFleetMemberMutation();
  const params = { fleetId: fleet.id, memberId: member.id };
  const name = getPersonName(member);
  const isDriver = member.role === 'driver';
  const isActive = member.status === 'active';
  const hasVehicles = member.vehicleCount > 0;
  const row = {
    emphasis: 'medium',
    label: name,
    description: isDriver
      ? t('recipients.vehicleCount', { count: member.vehicleCount })
      : t('fleet.role.manager'),
    leading: <PersonDisc person={member} isManager={!isDriver} />,
    children: !isActive && <PendingBadge person={member} />,
  } as const;

  async function handleResend(): Promise<void> {
    const { error } = await resendInvite(params);
    showResultToast(error, t('recipients.sent', { email: member.email }));
  }

  async function handleRemove(): Promise<void> {
    const { error } = await removeMember(params);
    setIsRemoving(false);
    showResultToast(error, t('recipients.removal.done', { name }));
  }

  // A manager leaves from the fleet's settings.
  if (member.id === fleet.membershipId) {
    return <Row {...row} accessible badge={t('fleet.people.you')} />;
  }
  const activeRemovalKey = isDriver ? 'fleet.people.removeDriver' : 'fleet.people.removeManager';
  return (
    <>
      <Row
        {...row}
        trailing={<Icon name="dots-vertical" />}
        loading={resending.isLoading}
        accessibilityHint={t('common.moreActions')}
        onPress={() => setIsChoosing(true)}
      />
      <ActionSheet
        visible={isChoosing}
        title={name}
        description={isActive ? member.email : t(`invites.status.${member.status}`)}
        onClose={() => setIsChoosing(false)}
        actions={[
          hasVehicles && {
            icon: 'car-multiple',
            label: t('fleet.people.showVehicles'),
            onPress: () => onShowVehicles({ driver: member }),
          },
          hasVehicles &&
            isActive && {
              icon: 'bell-outline',
              label: t('vehicles.menu.showAlerts'),
              onPress: () => onShowAlerts({ driver: member }),
            },
          !isActive && {
            icon: 'email-sync-outline',
            label: t('recipients.resend'),
            onPress: handleResend,
          },
          {
            icon: 'account-remove-outline',
            label: t('fleet.people.remove'),
            destructive: true,
            onPress: () => setIsRemoving(true),
          },
        ]}
      />
      <ConfirmDialog
        visible={isRemoving}
        title={t('recipients.removal.title', { name })}
        message={t(isActive ? activeRemovalKey : 'recipients.removal.invited')}
        icon="account-remove-outline"
        destructive
        confirmLabel={t('common.remove')}
        loading={removal.isLoading}
        onConfirm={handleRemove}
        onCancel={() => setIsRemoving(false)}
      />
    </>
  );
}
