import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { Vehicle } from '@/api';
import {
  CheckRow,
  ListScreen,
  PanelSlice,
  SearchField,
  SectionTitle,
  StatusMessage,
} from '@/components';
import { useVehicleList, VehicleDisc } from '@/features/vehicles';
import { useTranslation } from '@/locales';

interface VehicleChecklistScreenProps {
  title: string;
  /** Above the list's heading. */
  header: ReactNode;
  heading: string;
  footer: ReactNode;
  selectedIds: readonly string[];
  onChange: (vehicleIds: string[]) => unknown;
  /** The most vehicles that can be ticked. 1 turns the rows into radio buttons. */
  maxCount?: number;
  getBadge?: (vehicle: Vehicle) => string | undefined;
  /** Dialogs. */
  children?: ReactNode;
}

/** A screen on which the user ticks some of their own vehicles, of which there may be thousands. */
export function VehicleChecklistScreen({
  header,
  heading,
  selectedIds,
  onChange,
  maxCount = Infinity,
  getBadge,
  ...screen
}: VehicleChecklistScreenProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { query, vehicles, isSearchable, isLoadingMore, loadMore } = useVehicleList(search);
  const ownVehicles = vehicles.filter(({ role }) => role === 'owner');
  const isSingleChoice = maxCount === 1;

  function renderVehicle(vehicle: Vehicle, index: number): ReactElement {
    const isChecked = selectedIds.includes(vehicle.id);
    const otherIds = isSingleChoice ? [] : selectedIds.filter((id) => id !== vehicle.id);
    return (
      <PanelSlice isFirst={index === 0} isLast={index === ownVehicles.length - 1}>
        <CheckRow
          role={isSingleChoice ? 'radio' : 'checkbox'}
          leading={<VehicleDisc colour={vehicle.colour} />}
          label={vehicle.nickname}
          description={vehicle.plate ?? undefined}
          badge={getBadge?.(vehicle)}
          checked={isChecked}
          disabled={otherIds.length >= maxCount}
          onChange={(checked) => onChange(checked ? [...otherIds, vehicle.id] : otherIds)}
        />
      </PanelSlice>
    );
  }

  return (
    <ListScreen
      {...screen}
      query={query}
      data={ownVehicles}
      extraData={selectedIds}
      keyExtractor={({ id }) => id}
      onEndReached={loadMore}
      isLoadingMore={isLoadingMore}
      listHeader={
        <>
          {header}
          {isSearchable && <SearchField label={t('vehicles.search.label')} onSearch={setSearch} />}
        </>
      }
      renderItem={({ item, index }) => (
        <>
          {index === 0 && <SectionTitle title={heading} isFirst />}
          {renderVehicle(item, index)}
        </>
      )}
      empty={
        search ? (
          <StatusMessage icon="magnify" title={t('common.field.noResults')} />
        ) : (
          <StatusMessage
            icon="car-side"
            title={t('plans.checklist.empty')}
            action={{
              label: t('plans.checklist.add'),
              onPress: () => router.push('/vehicles/new'),
            }}
          />
        )
      }
    />
  );
}
