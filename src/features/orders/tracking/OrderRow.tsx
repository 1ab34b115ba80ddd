import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { OrderSummary, ShipmentStatus } from '@/api';
import { Badge, type BadgeTone, IconDisc, Row } from '@/components';
import { useTranslation } from '@/locales';

const STATUS_TONES: Record<ShipmentStatus, BadgeTone> = {
  paid: 'primary',
  printing: 'warning',
  shipped: 'success',
  cancelled: 'neutral',
};

export function OrderRow({ order }: { order: OrderSummary }): ReactElement {
  const { t, format } = useTranslation();
  const { colours } = order.palette;
  const template = t(`orders.template.${order.design.template}`);
  return (
    <Row
      emphasis="medium"
      label={order.vehicleNickname}
      description={`${template} · ${format.shortDate(order.createdAt)}`}
      leading={
        <IconDisc icon="qrcode" color={colours.onBackground} background={colours.background} />
      }
      accessory={
        <Badge label={t(`orders.status.${order.status}`)} tone={STATUS_TONES[order.status]} />
      }
      onPress={() => router.push(`/orders/${order.id}`)}
    />
  );
}
