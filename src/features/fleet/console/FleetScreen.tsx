import type { ReactElement } from 'react';

import { useTranslation } from '@/locales';

import { FleetConsole } from './FleetConsole';
import { DriverScreen } from '../driver/DriverScreen';
import { FleetScope } from '../shared/FleetScope';

export function FleetScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FleetScope title={t('fleet.title')} component={FleetConsole} fallback={<DriverScreen />} />
  );
}
