import type { ReactElement } from 'react';

import { useAlertSession } from '@/features/alerts';
import { PushSession } from '@/features/notifications';

import { ScreenStack } from './ScreenStack';
import { useDeviceSettingsSync } from './useDeviceSettingsSync';

export function SignedInLayout(): ReactElement {
  useDeviceSettingsSync();
  useAlertSession();
  return (
    <>
      <ScreenStack />
      <PushSession />
    </>
  );
}
