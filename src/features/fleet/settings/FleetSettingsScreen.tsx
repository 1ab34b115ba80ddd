import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { type FleetUpdate, useGetFleetQuery, useUpdateFleetMutation } from '@/api';
import { LinkRow, Panel, Screen, Section, SwitchRow, useOptimisticData } from '@/components';
import { LeaveRow } from '@/features/invites';
import { useTranslation } from '@/locales';

import { NameSheet } from './NameSheet';
import { FleetCard } from '../common/FleetCard';
import { type FleetProps, FleetScope } from '../common/FleetScope';

function FleetSettings({ fleet: listedFleet }: FleetProps): ReactElement {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  const [updateFleet] = useUpdateFleetMutation();
  const fleetId = listedFleet.id;
  const { data = listedFleet, refetch } = useGetFleetQuery({ fleetId });
  const { query, saveChange } = useOptimisticData({ data, refetch });
  const fleet = query.data ?? data;
  const isOwner = fleet.role === 'owner';

  function savePreference(name: keyof Omit<FleetUpdate, 'name'>, value: boolean): void {
    saveChange(
      (current) => ({ ...current, [name]: value }),
      () => updateFleet({ fleetId, fleetUpdate: { [name]: value } }).unwrap(),
    );
  }

  return (
    <Screen title={t('fleet.settings.title')} onRefresh={refetch}>
      <FleetCard name={fleet.name} detail={t('fleet.ownedBy', { name: fleet.ownerName })} />
      <Panel>
        <LinkRow
          icon="pencil-outline"
          label={t(fleet.isNamed ? 'fleet.settings.rename' : 'fleet.feed.nameFleet')}
          onPress={() => setIsRenaming(true)}
        />
      </Panel>
      <Section title={t('fleet.settings.notifications')} footer={t('fleet.settings.feedNote')}>
        <Panel>
          {isOwner ? (
            <SwitchRow
              icon="steering-off"
              label={t('fleet.settings.onlyUnassigned')}
              description={t('fleet.settings.onlyUnassignedHint')}
              checked={!fleet.notifyAllAlerts}
              onChange={(isOn) => savePreference('notifyAllAlerts', !isOn)}
            />
          ) : (
            <SwitchRow
              icon="bell-ring-outline"
              label={t('fleet.settings.allAlerts')}
              description={t('fleet.settings.allAlertsHint')}
              checked={fleet.notifyAllAlerts}
              onChange={(isOn) => savePreference('notifyAllAlerts', isOn)}
            />
          )}
          <SwitchRow
            icon="alarm-light-outline"
            label={t('fleet.settings.unanswered')}
            description={t('fleet.settings.unansweredHint')}
            checked={fleet.notifyUnansweredEmergencies}
            onChange={(isOn) => savePreference('notifyUnansweredEmergencies', isOn)}
          />
        </Panel>
      </Section>
      {fleet.membershipId && (
        <Panel>
          <LeaveRow
            membershipId={fleet.membershipId}
            name={fleet.name}
            onLeft={() => router.dismissTo('/')}
          />
        </Panel>
      )}
      {isRenaming && <NameSheet fleet={fleet} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}

export function FleetSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return <FleetScope title={t('fleet.settings.title')} component={FleetSettings} />;
}
