import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useListFleetsQuery } from '@/api';
import { IconButton, PickerSheet } from '@/components';
import { useTranslation } from '@/locales';

import { type FleetProps, openFleetPage } from '../common/FleetScope';

export function ConsoleActions({ fleet }: FleetProps): ReactElement {
  const { t } = useTranslation();
  const [isSwitching, setIsSwitching] = useState(false);
  const fleets = useListFleetsQuery(undefined, { refetchOnMountOrArgChange: false }).data?.items;
  return (
    <>
      {fleets && fleets.length > 1 && (
        <IconButton
          icon="swap-horizontal"
          label={t('fleet.switch')}
          onPress={() => setIsSwitching(true)}
        />
      )}
      <IconButton
        icon="printer-outline"
        label={t('fleet.files.title')}
        onPress={() => openFleetPage('files', fleet)}
      />
      <IconButton
        icon="cog-outline"
        label={t('fleet.settings.title')}
        onPress={() => openFleetPage('settings', fleet)}
      />
      <PickerSheet
        visible={isSwitching}
        title={t('fleet.switch')}
        options={(fleets ?? []).map(({ id, name, role }) => ({
          value: id,
          label: name,
          description: t(role === 'owner' ? 'fleet.role.owner' : 'fleet.role.manager'),
          icon: 'van-utility',
        }))}
        value={fleet.id}
        onChange={(fleetId) => router.setParams({ fleetId })}
        onClose={() => setIsSwitching(false)}
      />
    </>
  );
}
