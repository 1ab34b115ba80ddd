import type { ReactElement } from 'react';

import { useAlertSession } from '@/features/alerts';
import { usePendingInvite } from '@/features/invites';
import { PushSession } from '@/features/notifications';
import { usePurchaseSync } from '@/features/plans';

import { ScreenStack } from './ScreenStack';
import { useDeviceSettingsSync } from './useDeviceSettingsSync';

export function SignedInLayout(): ReactElement {
  useDeviceSettingsSync();
  useAlertSession();
  usePurchaseSync();
  usePendingInvite();
  return (
    <>
      <ScreenStack />
      <PushSession />
    </>
  );
}
