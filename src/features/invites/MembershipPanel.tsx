import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import {
  api,
  getErrorMessage,
  type Membership,
  type MembershipRole,
  useLeaveMembershipMutation,
} from '@/api';
import {
  Badge,
  ConfirmDialog,
  IconDisc,
  type IconName,
  LinkRow,
  Panel,
  Row,
  showToast,
} from '@/components';
import { VehicleDisc } from '@/features/vehicles';
import { useTranslation } from '@/locales';

api.enhanceEndpoints({
  endpoints: {
    leaveMembership: { invalidatesTags: ['memberships', 'account', 'vehicles', 'alerts'] },
  },
});

const MAX_LISTED_VEHICLE_COUNT = 5;

const ROLE_ICONS: Record<MembershipRole, IconName> = {
  recipient: 'account-heart-outline',
  driver: 'steering',
  manager: 'account-tie-outline',
};

export function MembershipPanel({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [leaveMembership, { isLoading }] = useLeaveMembershipMutation();
  const { role, paused, vehicles } = membership;
  const name = membership.fleetName ?? membership.ownerName;
  const unlistedCount = vehicles.length - MAX_LISTED_VEHICLE_COUNT;
  const hasNoVehicles = role !== 'manager' && vehicles.length === 0;

  function describeAccess(): string {
    if (paused) return t('invites.pausedReason');
    return t(hasNoVehicles ? 'invites.noVehicles' : `invites.role.${role}`);
  }

  async function handleLeave(): Promise<void> {
    const { error } = await leaveMembership({ membershipId: membership.id });
    setIsConfirming(false);
    if (error) showToast(getErrorMessage(error), 'error');
    else showToast(t('invites.leave.done'));
  }

  return (
    <Panel>
      <Row
        accessible
        emphasis="bold"
        leading={<IconDisc icon={ROLE_ICONS[role]} />}
        label={name}
        description={describeAccess()}
      >
        {paused && <Badge tone="warning" icon="pause" label={t('invites.status.paused')} />}
      </Row>
      {vehicles.slice(0, MAX_LISTED_VEHICLE_COUNT).map(({ id, nickname, colour }) => (
        <LinkRow
          key={id}
          leading={<VehicleDisc colour={colour} size={28} />}
          label={nickname}
          onPress={() => router.push(`/vehicles/${id}`)}
        />
      ))}
      {unlistedCount > 0 && (
        <LinkRow
          icon="car-multiple"
          label={t('invites.moreVehicles', { count: unlistedCount })}
          onPress={() => router.dismissTo('/')}
        />
      )}
      {role === 'manager' && !paused && (
        <LinkRow
          icon="view-dashboard-outline"
          label={t('invites.openFleet')}
          onPress={() => router.navigate('/fleet')}
        />
      )}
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
    </Panel>
  );
}
