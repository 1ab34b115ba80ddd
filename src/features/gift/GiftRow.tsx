import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components';
import { useTranslation } from '@/locales';

import { useGift } from './useGift';

/** The gift's status and address, as a row of the Account screen. */
export function GiftRow(): ReactElement {
  const { t } = useTranslation();
  const { query, isLocked } = useGift();
  const gift = isLocked ? undefined : query.data;
  const summary = gift && [t(`gift.status.${gift.status}`), gift.address?.line1];
  return (
    <LinkRow
      icon="gift-outline"
      label={t('gift.title')}
      description={summary?.filter(Boolean).join(' · ')}
      badge={isLocked ? t('common.tier.premium') : undefined}
      onPress={() => router.push('/account/gift')}
    />
  );
}
