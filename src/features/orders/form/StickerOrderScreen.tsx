import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useEntitlements } from '@/api';
import {
  Button,
  ChipRow,
  QueryState,
  Screen,
  Skeleton,
  SkeletonRows,
  StatusMessage,
} from '@/components';
import { useTranslation } from '@/locales';
import { radii } from '@/theme';

import { OrderForm } from './OrderForm';
import { orderApi } from '../api';
import { StickerPreviewSkeleton } from '../artwork/StickerPreview';
import { LockedOrders } from '../LockedOrders';

function DesignSkeleton(): ReactElement {
  return (
    <>
      <StickerPreviewSkeleton />
      <Skeleton width={150} height={14} />
      <ChipRow>
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} width={83} height={92} />
        ))}
      </ChipRow>
      <Skeleton width={130} height={14} />
      <ChipRow>
        {[0, 1, 2, 3, 4, 5, 6].map((index) => (
          <Skeleton key={index} width={44} height={44} radius={radii.pill} />
        ))}
      </ChipRow>
      <SkeletonRows count={2} leadingSize={0} />
    </>
  );
}

function AllowanceUsed({
  vehicleId,
  renewsAt,
}: {
  vehicleId: string;
  renewsAt: string;
}): ReactElement {
  const { t, format } = useTranslation();
  return (
    <StatusMessage
      icon="calendar-clock-outline"
      title={t('orders.limit.title')}
      message={t('orders.limit.message', { date: format.date(renewsAt) })}
      action={{ label: t('orders.limit.action'), onPress: () => router.push('/orders') }}
    >
      <Button
        label={t('vehicles.code.download')}
        variant="secondary"
        onPress={() => router.push(`/vehicles/${vehicleId}/pdf`)}
      />
    </StatusMessage>
  );
}

export function StickerOrderScreen(): ReactElement {
  const { t, language: appLanguage } = useTranslation();
  const { id: vehicleId } = useLocalSearchParams<{ id: string }>();
  const [language, setLanguage] = useState(appLanguage);
  const [hasFormOpened, setHasFormOpened] = useState(false);
  const skip = useEntitlements()?.stickerOrders === false;
  const optionsQuery = orderApi.useGetOrderOptionsQuery({ vehicleId, language }, { skip });
  const shippingQuery = orderApi.useGetShippingOptionsQuery({ language: appLanguage }, { skip });
  const options = optionsQuery.data;

  // An open form stays, with its input, when the order that it places uses up the allowance.
  if (options && shippingQuery.data && (hasFormOpened || options.allowance.remainingCount > 0)) {
    if (!hasFormOpened) setHasFormOpened(true);
    return (
      <OrderForm
        vehicleId={vehicleId}
        options={options}
        shippingOptions={shippingQuery.data}
        language={language}
        onLanguageChange={setLanguage}
      />
    );
  }
  return (
    <Screen title={t('orders.design.title')}>
      {skip ? (
        <LockedOrders />
      ) : (
        <QueryState<unknown>
          query={options ? shippingQuery : optionsQuery}
          skeleton={<DesignSkeleton />}
        >
          {() =>
            options?.allowance.renewsAt && (
              <AllowanceUsed vehicleId={vehicleId} renewsAt={options.allowance.renewsAt} />
            )
          }
        </QueryState>
      )}
    </Screen>
  );
}
