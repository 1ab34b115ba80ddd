import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { api, getErrorMessage, useChooseActiveVehiclesMutation, useEntitlements } from '@/api';
import {
  Banner,
  Button,
  navigateBack,
  Screen,
  showToast,
  StatusMessage,
  useDiscardGuard,
} from '@/components';
import { useVehicleList } from '@/features/vehicles';
import { useTranslation } from '@/locales';

import { VehicleChecklistScreen } from './VehicleChecklistScreen';

api.enhanceEndpoints({
  endpoints: { chooseActiveVehicles: { invalidatesTags: ['vehicles', 'account'] } },
});

export function ActiveVehiclesScreen(): ReactElement {
  const { t } = useTranslation();
  const vehicleLimit = useEntitlements()?.vehicleLimit;
  const { query, vehicles } = useVehicleList();
  const [chooseActiveVehicles, { isLoading, error }] = useChooseActiveVehiclesMutation();
  const [chosenIds, setChosenIds] = useState<string[]>();
  const guard = useDiscardGuard(chosenIds !== undefined);
  const ownVehicles = vehicles.filter(({ role }) => role === 'owner');
  const selectedIds = chosenIds ?? ownVehicles.filter(({ active }) => active).map(({ id }) => id);
  const count = vehicleLimit ?? 0;

  async function saveChoice(): Promise<void> {
    const result = await chooseActiveVehicles({ activeVehicleChoice: { vehicleIds: selectedIds } });
    if (result.error) return;
    showToast(t('plans.activeVehicles.saved'));
    guard.allowExit();
    navigateBack();
  }

  if (query.data && ownVehicles.every(({ active }) => active)) {
    return (
      <Screen title={t('plans.activeVehicles.title')}>
        <StatusMessage
          icon="check-circle-outline"
          iconColor="success"
          title={t('plans.activeVehicles.allActiveTitle')}
          message={t('plans.activeVehicles.allActiveMessage')}
          action={{ label: t('common.done'), onPress: navigateBack }}
        />
        {guard.dialog}
      </Screen>
    );
  }

  return (
    <VehicleChecklistScreen
      title={t('plans.activeVehicles.title')}
      header={
        vehicleLimit && (
          <Banner
            icon="pause-circle-outline"
            title={t('errors.vehicle_limit_reached', { count })}
            message={t('plans.activeVehicles.message', { count })}
            action={{ label: t('common.seePlans'), onPress: () => router.navigate('/plans') }}
          />
        )
      }
      heading={t('plans.activeVehicles.count', { chosen: selectedIds.length, limit: count })}
      selectedIds={selectedIds}
      onChange={setChosenIds}
      maxCount={count}
      getBadge={({ id }) =>
        selectedIds.includes(id) ? undefined : t('plans.activeVehicles.paused')
      }
      footer={
        <>
          {error && <Banner tone="error" message={getErrorMessage(error)} />}
          <Button
            label={t('plans.activeVehicles.save', { count })}
            loading={isLoading}
            // The server fills any unused slot itself, which would contradict a "Paused" badge.
            disabled={selectedIds.length !== vehicleLimit}
            onPress={saveChoice}
          />
        </>
      }
    >
      {guard.dialog}
    </VehicleChecklistScreen>
  );
}
