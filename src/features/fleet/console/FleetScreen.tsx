import type { ReactElement } from 'react';

import { useTranslation } from '@/locales';

import { FleetConsole } from './FleetConsole';
import { FleetScope } from '../common/FleetScope';
import { DriverScreen } from '../driver/DriverScreen';

export function FleetScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <FleetScope title={t('fleet.title')} component={FleetConsole} fallback={<DriverScreen />} />
  );
}
