import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Gift } from '@/api';
import {
  Button,
  LinkRow,
  LockedFeature,
  Panel,
  QueryState,
  Row,
  Screen,
  Section,
  SkeletonCard,
  SkeletonRows,
} from '@/components';
import { ShipmentTimeline } from '@/features/orders';
import { useTranslation } from '@/locales';

import { GiftCard } from './GiftCard';
import { SubscriptionRow } from './SubscriptionRow';
import { useGift } from './useGift';

const TILE_ICONS = ['leaf', 'flower-outline', 'fruit-citrus', 'truck-delivery-outline'] as const;

function openAddressForm(): void {
  router.push('/account/gift/address');
}

function GiftDetail({ gift }: { gift: Gift }): ReactElement {
  const { t, format } = useTranslation();
  const [latestShipment, ...earlierShipments] = gift.shipments;

  return (
    <>
      <GiftCard gift={gift} />
      {gift.status === 'address_needed' && (
        <Button
          icon="map-marker-plus-outline"
          label={t('gift.addAddress')}
          onPress={openAddressForm}
        />
      )}
      <Panel>
        <SubscriptionRow gift={gift} />
        {gift.address && (
          <LinkRow
            icon="map-marker-outline"
            label={t('orders.address.title')}
            description={gift.formattedAddress}
            onPress={openAddressForm}
          />
        )}
      </Panel>
      {latestShipment && (
        <Section title={format.month(latestShipment.createdAt)}>
          <ShipmentTimeline
            shipment={latestShipment}
            printingIcon="package-variant-closed"
            getLabel={(status) => t(`gift.shipment.${status}`)}
          />
        </Section>
      )}
      {earlierShipments.length > 0 && (
        <Section title={t('gift.earlier')}>
          <Panel>
            {earlierShipments.map(({ id, createdAt, status, trackingNumber }) => (
              <Row
                key={id}
                label={format.month(createdAt)}
                description={trackingNumber ?? undefined}
                badge={t(`gift.shipment.${status}`)}
              />
            ))}
          </Panel>
        </Section>
      )}
    </>
  );
}

export function GiftScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, isLocked } = useGift();
  return (
    <Screen title={t('gift.title')} onRefresh={isLocked ? undefined : query.refetch}>
      {isLocked ? (
        <LockedFeature
          tier="premium"
          icon="gift-outline"
          tileIcons={TILE_ICONS}
          title={t('gift.headline')}
          message={t('gift.locked')}
        />
      ) : (
        <QueryState
          query={query}
          skeleton={
            <>
              <SkeletonCard height={176} />
              <SkeletonRows count={2} leadingSize={22} />
            </>
          }
        >
          {(gift) => <GiftDetail gift={gift} />}
        </QueryState>
      )}
    </Screen>
  );
}
