import type { ReactElement } from 'react';

import { Button, EmptyCard } from '@/components';
import { useTranslation } from '@/locales';

import { type FleetProps, openFleetPage } from './FleetScope';

export function SetupCard({ fleet }: FleetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyCard
      icon="van-utility"
      colour="teal"
      tileIcons={['table-arrow-up', 'steering', 'printer-outline', 'bell-ring-outline']}
      title={t('fleet.setup.title')}
      message={t('fleet.setup.message')}
      action={{
        label: t('fleet.import.title'),
        icon: 'table-arrow-up',
        onPress: () => openFleetPage('import', fleet),
      }}
    >
      <Button
        label={t('fleet.setup.addOne')}
        variant="secondary"
        onPress={() => openFleetPage('new-vehicle', fleet)}
      />
    </EmptyCard>
  );
}
