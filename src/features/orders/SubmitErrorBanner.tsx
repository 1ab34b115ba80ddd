import type { ReactNode } from 'react';

import { getErrorMessage, isConnectionError } from '@/api';
import { Banner } from '@/components';
import { useTranslation } from '@/locales';

export function SubmitErrorBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  if (error === undefined) return null;
  const message = isConnectionError(error) ? t('orders.needsConnection') : getErrorMessage(error);
  return <Banner tone="error" message={message} />;
}
