import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LinkRow, type RowProps } from '@/components';
import { useTranslation } from '@/locales';

interface LockedRowProps extends RowProps {
  /** Display only: entitlements decide access. */
  tier: 'premium' | 'ultimate';
  onBeforeNavigate?: () => void;
}

export function LockedRow({ tier, onBeforeNavigate, ...row }: LockedRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkRow
      badge={t(`common.tier.${tier}`)}
      accessibilityHint={t('common.seePlans')}
      onPress={() => {
        onBeforeNavigate?.();
        router.push(`/plans?tier=${tier}`);
      }}
      {...row}
    />
  );
}
