import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/locales';

import { AddressScreen } from '../address/AddressScreen';
import { orderApi } from '../api';

export function OrderAddressScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: orderId } = useLocalSearchParams<{ id: string }>();
  const query = orderApi.useGetOrderQuery({ orderId });
  const [correctAddress] = orderApi.useCorrectOrderAddressMutation();
  return (
    <AddressScreen
      query={query}
      note={t('orders.detail.changeNote')}
      onSave={(address) => correctAddress({ orderId, address }).unwrap()}
    />
  );
}
