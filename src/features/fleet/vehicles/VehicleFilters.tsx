import { type Dispatch, type ReactElement, type SetStateAction, useState } from 'react';

import { api, type FleetVehiclePage, getErrorMessage, type ListFleetVehiclesApiArg } from '@/api';
import { Chip, ChipRow, SearchField, showToast } from '@/components';
import { useTranslation } from '@/locales';

import type { Selection } from './useSelection';
import { toVehicleParams, type VehicleFilter } from '../common/filters';
import type { FleetProps } from '../common/FleetScope';
import { getPersonName } from '../common/people';
import { DriverPicker } from '../common/pickers';

const MAX_PAGE_SIZE = 200;

const { useCollectFleetVehicleIdsMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    // "Select all" covers the pages that have not been scrolled to as well.
    collectFleetVehicleIds: build.mutation<string[], ListFleetVehiclesApiArg>({
      async queryFn(filter, _api, _options, sendRequest) {
        const ids: string[] = [];
        let cursor: string | undefined;
        do {
          const params = { ...filter, cursor, limit: MAX_PAGE_SIZE };
          const { data, error } = await sendRequest({ url: '/fleet/vehicles', params });
          if (error) return { error };
          const page = data as FleetVehiclePage;
          ids.push(...page.items.map(({ id }) => id));
          cursor = page.nextCursor ?? undefined;
        } while (cursor);
        return { data: ids };
      },
    }),
  }),
});

interface VehicleFiltersProps extends FleetProps {
  filter: VehicleFilter;
  selection: Selection;
  onChange: Dispatch<SetStateAction<VehicleFilter>>;
}

export function VehicleFilters({
  fleet,
  filter,
  selection,
  onChange,
}: VehicleFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [isPickingDriver, setIsPickingDriver] = useState(false);
  const [collectIds, { isLoading }] = useCollectFleetVehicleIdsMutation();

  async function selectAll(): Promise<void> {
    const { data, error } = await collectIds(toVehicleParams(fleet.id, filter));
    if (data) selection.add(data);
    else showToast(getErrorMessage(error), 'error');
  }

  return (
    <>
      <SearchField
        label={t('fleet.vehicles.search')}
        initialText={filter.search}
        onSearch={(search) => onChange((current) => ({ ...current, search }))}
      />
      <ChipRow>
        <Chip
          icon={selection.isActive ? 'check-all' : 'checkbox-multiple-marked-outline'}
          label={t(selection.isActive ? 'fleet.selection.all' : 'fleet.selection.start')}
          disabled={isLoading}
          onPress={selection.isActive ? selectAll : () => selection.add([])}
        />
        <Chip
          role="checkbox"
          label={t('fleet.vehicles.noDriver')}
          selected={filter.unassigned}
          onPress={() => onChange({ search: filter.search, unassigned: !filter.unassigned })}
        />
        <Chip
          dropdown
          label={filter.driver ? getPersonName(filter.driver) : t('fleet.filter.driver')}
          accessibilityHint={filter.driver && t('fleet.filter.driver')}
          selected={filter.driver !== undefined}
          onPress={() => setIsPickingDriver(true)}
        />
      </ChipRow>
      {isPickingDriver && (
        <DriverPicker
          fleetId={fleet.id}
          title={t('fleet.filter.driver')}
          nullLabel={t('fleet.filter.anyDriver')}
          value={filter.driver?.id ?? null}
          onChange={(driver) => onChange({ search: filter.search, driver: driver ?? undefined })}
          onClose={() => setIsPickingDriver(false)}
        />
      )}
    </>
  );
}
