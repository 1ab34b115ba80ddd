import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getErrorCode, getErrorDetails, getErrorMessage, isConnectionError } from '@/api';
import { Banner } from '@/components';
import { useTranslation } from '@/locales';

interface RefusalBannerProps {
  error: unknown;
  /** Offered when the request got no answer. */
  onRetry?: () => unknown;
}

/** Says why a sticker cannot be linked. */
export function RefusalBanner({ error, onRetry }: RefusalBannerProps): ReactElement {
  const { t } = useTranslation();
  if (isConnectionError(error)) {
    return (
      <Banner
        tone="error"
        icon="wifi-off"
        message={t('linkSticker.needsConnection')}
        action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  const openVehicle = {
    label: t('linkSticker.openVehicle'),
    onPress: () => router.push(`/vehicles/${getErrorDetails(error).vehicleId}`),
  };
  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      action={getErrorCode(error) === 'sticker_already_yours' ? openVehicle : undefined}
    />
  );
}
