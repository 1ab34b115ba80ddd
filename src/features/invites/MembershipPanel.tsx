import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Membership, MembershipRole } from '@/api';
import { Badge, IconDisc, type IconName, LinkRow, Panel, Row } from '@/components';
import { VehicleDisc } from '@/features/vehicles';
import { useTranslation } from '@/locales';

import { LeaveRow } from './LeaveRow';

const MAX_LISTED_VEHICLE_COUNT = 5;

export const ROLE_ICONS: Record<MembershipRole, IconName> = {
  recipient: 'account-heart-outline',
  driver: 'steering',
  manager: 'account-tie-outline',
};

export function MembershipPanel({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const { role, paused, vehicles } = membership;
  const name = membership.fleetName ?? membership.ownerName;
  const unlistedCount = vehicles.length - MAX_LISTED_VEHICLE_COUNT;
  const hasNoVehicles = role !== 'manager' && vehicles.length === 0;

  function describeAccess(): string {
    if (paused) return t('invites.pausedReason');
    return t(hasNoVehicles ? 'invites.noVehicles' : `invites.role.${role}`);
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
      <LeaveRow membershipId={membership.id} name={name} />
    </Panel>
  );
}
