import type { ReactElement } from 'react';

import { StatusMessage } from '@/components';
import { useTranslation } from '@/locales';

/** `onClear` adds a button that removes the filters. */
export function NoMatches({ onClear }: { onClear?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon={onClear ? 'filter-variant-remove' : 'magnify'}
      title={t('fleet.noMatches.title')}
      message={t(onClear ? 'fleet.noMatches.filters' : 'fleet.noMatches.search')}
      action={
        onClear && { label: t('fleet.noMatches.clear'), variant: 'secondary', onPress: onClear }
      }
    />
  );
}
