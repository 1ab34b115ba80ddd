import type { ReactElement } from 'react';

import { useGetGiftQuery, useUpdateGiftMutation } from '@/api';
import { AddressScreen } from '@/features/orders';
import { useTranslation } from '@/locales';

export function GiftAddressScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetGiftQuery();
  const [updateGift] = useUpdateGiftMutation();
  return (
    <AddressScreen
      query={query}
      note={t('gift.addressNote')}
      onSave={(address) => updateGift({ giftUpdate: { address } }).unwrap()}
    />
  );
}
