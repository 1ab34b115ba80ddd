import { type ReactElement, useState } from 'react';

import type { AlertFilter, AlertStatus } from '@/api';
import { Chip, ChipRow } from '@/components';
import { useVehicle, VehiclePickerSheet } from '@/features/vehicles';
import { useTranslation } from '@/locales';

const STATUSES: (AlertStatus | undefined)[] = [
  undefined,
  'new',
  'acknowledged',
  'resolved',
  'expired',
];

interface VehicleChipProps {
  vehicleId: string;
  onPress: () => void;
}

function SelectedVehicleChip({ vehicleId, onPress }: VehicleChipProps): ReactElement {
  const { t } = useTranslation();
  const label = useVehicle(vehicleId).data?.nickname ?? t('alerts.inbox.oneVehicle');
  return (
    <Chip
      icon="car"
      label={label}
      accessibilityHint={t('alerts.inbox.chooseVehicle')}
      dropdown
      selected
      onPress={onPress}
    />
  );
}

interface InboxFiltersProps {
  filter: AlertFilter;
  onChange: (filter: AlertFilter) => void;
}

export function InboxFilters({ filter, onChange }: InboxFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = (): void => setIsPicking(true);

  return (
    <>
      <ChipRow>
        {filter.vehicleId ? (
          <SelectedVehicleChip vehicleId={filter.vehicleId} onPress={openPicker} />
        ) : (
          <Chip icon="car" label={t('alerts.inbox.allVehicles')} dropdown onPress={openPicker} />
        )}
        {STATUSES.map((status) => (
          <Chip
            key={status ?? 'all'}
            role="radio"
            label={status ? t(`alerts.status.${status}`) : t('alerts.inbox.allStatuses')}
            selected={filter.status === status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
      </ChipRow>
      <VehiclePickerSheet
        visible={isPicking}
        title={t('alerts.inbox.chooseVehicle')}
        allLabel={t('alerts.inbox.allVehicles')}
        value={filter.vehicleId}
        onChange={(vehicle) => onChange({ ...filter, vehicleId: vehicle?.id })}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
