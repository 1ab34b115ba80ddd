import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/locales';

import { LinkRow, type RowProps } from './Row';

interface LockedRowProps extends RowProps {
  /** Display only: entitlements decide access. */
  tier: 'premium' | 'ultimate';
  onBeforeNavigate?: () => void;
}

/** Stands in for a setting that the plan lacks, and opens Plans on `tier`. */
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
