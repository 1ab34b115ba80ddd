import type { ReactElement } from 'react';

import { LockedFeature } from '@/components';
import { useTranslation } from '@/locales';

export const ORDER_ILLUSTRATION = {
  icon: 'sticker-emoji',
  tileIcons: ['palette-outline', 'format-text', 'qrcode', 'truck-delivery-outline'],
} as const;

export function LockedOrders(): ReactElement {
  const { t } = useTranslation();
  return (
    <LockedFeature
      {...ORDER_ILLUSTRATION}
      tier="premium"
      title={t('orders.locked.title')}
      message={t('orders.locked.message')}
    />
  );
}
