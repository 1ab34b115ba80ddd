import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device';

import { createFakeBilling } from './fakeBilling';

registerApp({
  ...createDeviceServices(),
  billing: createFakeBilling(),
});
