import type { ReactElement } from 'react';

import { ScreenStack } from './ScreenStack';
import { useDeviceSettingsSync } from './useDeviceSettingsSync';

export function SignedInLayout(): ReactElement {
  useDeviceSettingsSync();
  return <ScreenStack />;
}
