import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { Order } from '@/api';
import {
  Banner,
  ConfirmDialog,
  LinkRow,
  Panel,
  QueryState,
  Row,
  Screen,
  Section,
  showResultToast,
  SkeletonRows,
} from '@/components';
import { useTranslation } from '@/locales';

import { ShipmentTimeline } from './ShipmentTimeline';
import { orderApi } from '../api';
import { StickerPreview, StickerPreviewSkeleton } from '../artwork/StickerPreview';

function ChangeRows({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const [cancelOrder, { isLoading }] = orderApi.useCancelOrderMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmCancellation(): Promise<void> {
    const { error } = await cancelOrder({ orderId });
    setIsConfirming(false);
    showResultToast(error, t('orders.cancel.done'));
  }

  return (
    <>
      <LinkRow
        icon="pencil-outline"
        label={t('orders.detail.correctAddress')}
        onPress={() => router.push(`/orders/${orderId}/address`)}
      />
      <Row
        destructive
        icon="close-circle-outline"
        label={t('orders.cancel.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('orders.cancel.title')}
        message={t('orders.cancel.message')}
        confirmLabel={t('orders.cancel.action')}
        cancelLabel={t('orders.cancel.keep')}
        loading={isLoading}
        onConfirm={confirmCancellation}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

function OrderDetail({
  order,
  isJustPlaced,
}: {
  order: Order;
  isJustPlaced: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {isJustPlaced && order.canChange && (
        <Banner
          tone="success"
          title={t('orders.detail.placedTitle')}
          message={t('orders.detail.placedMessage')}
        />
      )}
      {order.status === 'shipped' && !order.isCodeActive && (
        <Banner tone="warning" message={t('orders.detail.codeInactive')} />
      )}
      <StickerPreview
        artwork={order.artwork}
        palette={order.palette}
        labelLayer={order.labelLayer}
        label={order.design.label}
      />
      <ShipmentTimeline
        shipment={order}
        printingIcon="printer-outline"
        getLabel={(status) => t(`orders.status.${status}`)}
      />
      <Section footer={order.canChange ? t('orders.detail.changeNote') : undefined}>
        <Panel>
          <Row
            icon="map-marker-outline"
            label={t('orders.address.title')}
            description={order.formattedAddress}
          />
          {order.canChange && <ChangeRows orderId={order.id} />}
        </Panel>
      </Section>
    </>
  );
}

export function OrderDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, placed } = useLocalSearchParams<{ id: string; placed?: string }>();
  const query = orderApi.useGetOrderQuery({ orderId: id });
  return (
    <Screen
      title={t('orders.detail.title', { number: query.data?.number ?? '' }).trim()}
      subtitle={query.data?.vehicleNickname}
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <StickerPreviewSkeleton />
            <SkeletonRows count={3} leadingSize={22} />
          </>
        }
      >
        {(order) => <OrderDetail order={order} isJustPlaced={placed === 'true'} />}
      </QueryState>
    </Screen>
  );
}
