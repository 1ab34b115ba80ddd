import { type ReactElement, useState } from 'react';

import { Fab, ScreenFrame, SearchField, SegmentedControl } from '@/components';
import { useTranslation } from '@/locales';

import { ConsoleActions } from './ConsoleActions';
import type { FeedFilter, VehicleFilter } from '../common/filters';
import { type FleetProps, openFleetPage } from '../common/FleetScope';
import { FeedFilters } from '../feed/FeedFilters';
import { FeedList } from '../feed/FeedList';
import { InviteSheet } from '../people/InviteSheet';
import { PeopleList } from '../people/PeopleList';
import { SelectionBar } from '../vehicles/SelectionBar';
import { useSelection } from '../vehicles/useSelection';
import { VehicleFilters } from '../vehicles/VehicleFilters';
import { VehicleList } from '../vehicles/VehicleList';

const TABS = ['alerts', 'vehicles', 'people'] as const;

export function FleetConsole({ fleet }: FleetProps): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('alerts');
  const [feedFilter, setFeedFilter] = useState<FeedFilter>({});
  const [vehicleFilter, setVehicleFilter] = useState<VehicleFilter>({});
  const [peopleSearch, setPeopleSearch] = useState('');
  const [isInviting, setIsInviting] = useState(false);
  const selection = useSelection();

  function showAlerts(filter: FeedFilter): void {
    setFeedFilter(filter);
    setTab('alerts');
  }

  function showVehicles(filter: VehicleFilter): void {
    setVehicleFilter(filter);
    setTab('vehicles');
  }

  const fab = tab !== 'alerts' && !selection.isActive && (
    <Fab
      label={t('fleet.add')}
      actions={[
        {
          icon: 'table-arrow-up',
          label: t('fleet.import.title'),
          onPress: () => openFleetPage('import', fleet),
        },
        {
          icon: 'car-side',
          label: t('vehicles.add'),
          onPress: () => openFleetPage('new-vehicle', fleet),
        },
        {
          icon: 'account-plus-outline',
          label: t('recipients.invite'),
          onPress: () => setIsInviting(true),
        },
      ]}
    />
  );
  const footer = selection.isActive && <SelectionBar fleet={fleet} selection={selection} />;
  const header = selection.isActive
    ? { title: t('fleet.selection.count', { count: selection.ids.size }), back: selection.end }
    : { title: t('fleet.title'), actions: <ConsoleActions fleet={fleet} /> };

  return (
    <ScreenFrame
      {...header}
      subtitle={fleet.name}
      fab={fab}
      footer={footer}
      toolbar={
        <>
          {!selection.isActive && (
            <SegmentedControl
              options={TABS.map((value) => ({ value, label: t(`fleet.tab.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
          )}
          {tab === 'alerts' && (
            <FeedFilters fleet={fleet} filter={feedFilter} onChange={setFeedFilter} />
          )}
          {tab === 'vehicles' && (
            <VehicleFilters
              fleet={fleet}
              filter={vehicleFilter}
              selection={selection}
              onChange={setVehicleFilter}
            />
          )}
          {tab === 'people' && (
            <SearchField
              label={t('fleet.people.search')}
              initialText={peopleSearch}
              onSearch={setPeopleSearch}
            />
          )}
        </>
      }
    >
      {tab === 'alerts' && (
        <FeedList
          fleet={fleet}
          filter={feedFilter}
          onShowAlerts={showAlerts}
          onShowVehicles={showVehicles}
        />
      )}
      {tab === 'vehicles' && (
        <VehicleList
          fleet={fleet}
          filter={vehicleFilter}
          selection={selection}
          onShowAlerts={showAlerts}
          onShowVehicles={showVehicles}
        />
      )}
      {tab === 'people' && (
        <PeopleList
          fleet={fleet}
          search={peopleSearch}
          onInvite={() => setIsInviting(true)}
          onShowAlerts={showAlerts}
          onShowVehicles={showVehicles}
        />
      )}
      {isInviting && <InviteSheet fleet={fleet} onClose={() => setIsInviting(false)} />}
    </ScreenFrame>
  );
}
