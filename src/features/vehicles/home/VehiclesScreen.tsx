import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useAccount, type Vehicle } from '@/api';
import { EmptyCard, Fab, Icon, ListScreen, QrTile, SearchField, StatusMessage } from '@/components';
import { PushPermissionBanner } from '@/features/notifications';
import { useTranslation } from '@/locales';

import { HomeActions } from './HomeActions';
import { TipBanner } from './TipBanner';
import { VehicleListItem } from './VehicleListItem';
import { VehicleMenu } from './VehicleMenu';
import { PausedBanner } from '../common/PausedBanner';
import { VehicleCardSkeleton } from '../common/VehicleCardSkeleton';
import { useVehicleList } from '../common/vehicleQueries';

function openAddVehicle(): void {
  router.push('/vehicles/new');
}

function FirstVehicleCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyCard
      icon="car-side"
      title={t('vehicles.empty.title')}
      message={t('vehicles.empty.message')}
      action={{ label: t('vehicles.add'), onPress: openAddVehicle }}
      artwork={
        <>
          <QrTile value="Kerbnote" size={94} />
          <Icon name="car-side" size={30} />
        </>
      }
    />
  );
}

export function VehiclesScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const [search, setSearch] = useState('');
  const [menuVehicle, setMenuVehicle] = useState<Vehicle>();
  const { query, vehicles, isSearchable, isLoadingMore, loadMore } = useVehicleList(search);

  return (
    <ListScreen
      title={t('vehicles.home.title')}
      back={false}
      actions={<HomeActions />}
      toolbar={
        isSearchable && <SearchField label={t('vehicles.search.label')} onSearch={setSearch} />
      }
      fab={
        <Fab
          label={t('vehicles.home.add')}
          actions={[
            {
              icon: 'qrcode-scan',
              label: t('vehicles.home.linkSticker'),
              onPress: () => router.push('/link-sticker'),
            },
            { icon: 'car-side', label: t('vehicles.add'), onPress: openAddVehicle },
          ]}
        />
      }
      listHeader={
        !search && (
          <>
            <PushPermissionBanner />
            {account?.vehicleChoicePending && (
              <PausedBanner isOwner title={t('vehicles.paused.someTitle')} />
            )}
            <TipBanner />
          </>
        )
      }
      query={query}
      data={vehicles}
      keyExtractor={(vehicle) => vehicle.id}
      renderItem={({ item }) => <VehicleListItem vehicle={item} onOpenMenu={setMenuVehicle} />}
      separated
      initialNumToRender={5}
      onEndReached={loadMore}
      isLoadingMore={isLoadingMore}
      skeleton={[0, 1, 2].map((index) => (
        <VehicleCardSkeleton key={index} />
      ))}
      empty={
        search ? (
          <StatusMessage
            icon="magnify"
            title={t('vehicles.search.emptyTitle')}
            message={t('vehicles.search.emptyMessage')}
          />
        ) : (
          <FirstVehicleCard />
        )
      }
    >
      {menuVehicle && (
        <VehicleMenu vehicle={menuVehicle} onClose={() => setMenuVehicle(undefined)} />
      )}
    </ListScreen>
  );
}
