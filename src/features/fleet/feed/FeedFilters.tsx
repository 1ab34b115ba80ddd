import { type ReactElement, useState } from 'react';

import type { AlertCategory } from '@/api';
import { CategoryIcon, Chip, ChipRow, IconDisc, PickerSheet } from '@/components';
import { useTranslation } from '@/locales';
import { CATEGORY_NAMES } from '@/theme';

import type { FeedFilter } from '../common/filters';
import type { FleetProps } from '../common/FleetScope';
import { getPersonName } from '../common/people';
import { DriverPicker, VehiclePicker } from '../common/pickers';

const FILTER_NAMES = ['status', 'category', 'vehicle', 'driver'] as const;
const STATUSES = [undefined, 'open', 'new', 'acknowledged', 'resolved', 'expired'] as const;

interface FeedFiltersProps extends FleetProps {
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
}

export function FeedFilters({ fleet, filter, onChange }: FeedFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [picker, setPicker] = useState<keyof FeedFilter>();
  const closePicker = (): void => setPicker(undefined);

  function getStatusLabel(status: FeedFilter['status']): string {
    if (!status) return t('fleet.filter.anyStatus');
    return t(status === 'open' ? 'fleet.filter.open' : `alerts.status.${status}`);
  }

  const valueLabels = {
    status: filter.status && getStatusLabel(filter.status),
    category: filter.category && t(`common.category.${filter.category}`),
    vehicle: filter.vehicle?.nickname,
    driver: filter.driver && getPersonName(filter.driver),
  };
  // Active filters come first, where a scrolling row cannot hide them.
  const chipNames = [...FILTER_NAMES].sort((a, b) => Number(!filter[a]) - Number(!filter[b]));

  return (
    <>
      <ChipRow key={chipNames.join()}>
        {chipNames.map((name) => (
          <Chip
            key={name}
            dropdown
            label={valueLabels[name] ?? t(`fleet.filter.${name}`)}
            accessibilityHint={filter[name] && t(`fleet.filter.${name}`)}
            selected={filter[name] !== undefined}
            onPress={() => setPicker(name)}
          />
        ))}
      </ChipRow>
      <PickerSheet
        visible={picker === 'status'}
        title={t('fleet.filter.status')}
        options={STATUSES.map((value) => ({
          value,
          label: getStatusLabel(value),
          description: value === 'open' ? t('fleet.filter.openHint') : undefined,
        }))}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
        onClose={closePicker}
      />
      <PickerSheet<AlertCategory | undefined>
        visible={picker === 'category'}
        title={t('fleet.filter.category')}
        options={[
          {
            value: undefined,
            label: t('fleet.filter.anyCategory'),
            leading: <IconDisc icon="view-grid-outline" size={32} />,
          },
          ...CATEGORY_NAMES.map((category) => ({
            value: category,
            label: t(`common.category.${category}`),
            leading: <CategoryIcon category={category} size={32} />,
          })),
        ]}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
        onClose={closePicker}
      />
      {picker === 'vehicle' && (
        <VehiclePicker
          fleetId={fleet.id}
          title={t('fleet.filter.vehicle')}
          nullLabel={t('alerts.inbox.allVehicles')}
          value={filter.vehicle?.id ?? null}
          onChange={(vehicle) => onChange({ ...filter, vehicle: vehicle ?? undefined })}
          onClose={closePicker}
        />
      )}
      {picker === 'driver' && (
        <DriverPicker
          fleetId={fleet.id}
          title={t('fleet.filter.driver')}
          nullLabel={t('fleet.filter.anyDriver')}
          value={filter.driver?.id ?? null}
          onChange={(driver) => onChange({ ...filter, driver: driver ?? undefined })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
