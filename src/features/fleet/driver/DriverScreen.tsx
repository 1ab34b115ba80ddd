import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Membership, useListMembershipsQuery } from '@/api';
import { Banner, LinkRow, ListScreen, Panel, Section, StatusMessage } from '@/components';
import { LeaveRow } from '@/features/invites';
import { VehicleDisc } from '@/features/vehicles';
import { useTranslation } from '@/locales';
import { spacing } from '@/theme';

import { FleetCard } from '../common/FleetCard';
import { LockedFleet } from '../common/FleetScope';

function DrivenFleet({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const { id, ownerName, paused, vehicles } = membership;
  const name = membership.fleetName ?? ownerName;
  return (
    <View style={styles.fleet}>
      <FleetCard name={name} detail={t('fleet.ownedBy', { name: ownerName })} />
      {paused && <Banner tone="warning" message={t('invites.pausedReason')} />}
      {!paused && vehicles.length === 0 && (
        <StatusMessage
          icon="steering"
          title={t('fleet.driver.empty.title')}
          message={t('fleet.driver.empty.message')}
        />
      )}
      {vehicles.length > 0 && (
        <Section title={t('fleet.driver.vehicles')} footer={t('fleet.driver.note')}>
          <Panel>
            {vehicles.map((vehicle) => (
              <LinkRow
                key={vehicle.id}
                emphasis="medium"
                leading={<VehicleDisc colour={vehicle.colour} />}
                label={vehicle.nickname}
                onPress={() => router.push(`/vehicles/${vehicle.id}`)}
              />
            ))}
          </Panel>
        </Section>
      )}
      <Panel>
        {vehicles.length > 0 && (
          <LinkRow
            icon="bell-outline"
            label={t('vehicles.menu.showAlerts')}
            onPress={() => router.push('/alerts')}
          />
        )}
        <LeaveRow membershipId={id} name={name} onLeft={() => router.dismissTo('/')} />
      </Panel>
    </View>
  );
}

/** The fleets of a user who has none to manage: those that they drive for, and paused ones. */
export function DriverScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListMembershipsQuery();
  return (
    <ListScreen
      title={t('fleet.title')}
      query={query}
      data={query.data?.items.filter(
        ({ role, paused }) => role === 'driver' || (role === 'manager' && paused),
      )}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DrivenFleet membership={item} />}
      separated
      empty={<LockedFleet />}
    />
  );
}

const styles = StyleSheet.create({ fleet: { gap: spacing.lg } });
