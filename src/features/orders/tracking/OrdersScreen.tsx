import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useEntitlements } from '@/api';
import { EmptyCard, IconButton, ListScreen, PanelSlice, usePagedList } from '@/components';
import { VehiclePickerSheet } from '@/features/vehicles';
import { useTranslation } from '@/locales';

import { OrderRow } from './OrderRow';
import { orderApi } from '../api';
import { LockedOrders, ORDER_ILLUSTRATION } from '../LockedOrders';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const list = usePagedList(orderApi.useListOrderPagesInfiniteQuery());
  const isLocked = useEntitlements()?.stickerOrders === false;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const orders = list.data;
  const newOrder = { label: t('orders.design.title'), onPress: () => setIsPickerOpen(true) };

  return (
    <ListScreen
      title={t('orders.list.title')}
      actions={!isLocked && orders.length > 0 && <IconButton icon="plus" {...newOrder} />}
      {...list}
      renderItem={({ item, index }) => (
        <PanelSlice isFirst={index === 0} isLast={index === orders.length - 1}>
          <OrderRow order={item} />
        </PanelSlice>
      )}
      empty={
        isLocked ? (
          <LockedOrders />
        ) : (
          <EmptyCard
            {...ORDER_ILLUSTRATION}
            colour="orange"
            title={t('orders.list.emptyTitle')}
            message={t('orders.list.emptyMessage')}
            action={newOrder}
          />
        )
      }
    >
      <VehiclePickerSheet
        ownedOnly
        visible={isPickerOpen}
        title={t('orders.list.chooseVehicle')}
        value={undefined}
        onChange={(vehicle) => vehicle && router.push(`/vehicles/${vehicle.id}/order`)}
        onClose={() => setIsPickerOpen(false)}
      />
    </ListScreen>
  );
}
