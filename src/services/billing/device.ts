import { requireOptionalNativeModule } from 'expo';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { createStoreBilling } from './storeBilling';
import type { StoreBillingModule } from '../../../modules/store-billing/types';

export const deviceBilling = createStoreBilling({
  provider: Platform.OS === 'ios' ? 'app_store' : 'google_play',
  nativeModule: requireOptionalNativeModule<StoreBillingModule>('StoreBilling'),
  openUrl: openURL,
});
