import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import type { Shipment, ShipmentStatus } from '@/api';
import { IconButton, type IconName, Panel, Row, showToast, TimelineRow } from '@/components';
import { useTranslation } from '@/locales';

const STEP_ICONS = {
  paid: 'check-circle-outline',
  shipped: 'truck-delivery-outline',
  cancelled: 'close-circle-outline',
} as const;

interface ShipmentTimelineProps {
  shipment: Shipment;
  printingIcon: IconName;
  /** The words for each status. */
  getLabel: (status: ShipmentStatus) => string;
}

export function ShipmentTimeline({
  shipment,
  printingIcon,
  getLabel,
}: ShipmentTimelineProps): ReactElement {
  const { t, format } = useTranslation();
  const { status, trackingNumber, cancellationReason } = shipment;
  const times = {
    paid: shipment.createdAt,
    printing: shipment.printingAt,
    shipped: shipment.shippedAt,
    cancelled: shipment.cancelledAt,
  };
  const isOpen = status === 'paid' || status === 'printing';
  const steps = (Object.keys(times) as ShipmentStatus[]).filter(
    (step) => times[step] || (isOpen && step !== 'cancelled'),
  );

  function getStepState(step: ShipmentStatus): 'done' | 'current' | 'pending' | 'failed' {
    if (step === 'cancelled') return 'failed';
    if (step === status) return 'current';
    return times[step] ? 'done' : 'pending';
  }

  async function copyTrackingNumber(text: string): Promise<void> {
    await setStringAsync(text);
    showToast(t('orders.detail.copied'));
  }

  return (
    <Panel>
      {steps.map((step) => (
        <TimelineRow
          key={step}
          icon={step === 'printing' ? printingIcon : STEP_ICONS[step]}
          label={getLabel(step)}
          description={
            step === 'cancelled' && cancellationReason
              ? t(`orders.cancellation.${cancellationReason}`)
              : undefined
          }
          time={times[step] ? format.dateTime(times[step]) : t('orders.detail.pending')}
          state={getStepState(step)}
        />
      ))}
      {trackingNumber && (
        <Row
          icon="barcode"
          label={trackingNumber}
          description={[t('orders.detail.tracking'), shipment.carrier].filter(Boolean).join(' · ')}
          accessory={
            <IconButton
              variant="plain"
              icon="content-copy"
              label={t('orders.detail.copy')}
              onPress={() => copyTrackingNumber(trackingNumber)}
            />
          }
        />
      )}
    </Panel>
  );
}
