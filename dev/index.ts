import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device';

import { createFakeBilling } from './fakeBilling';
import { createRecordedPushGateway } from './push/recordedPushGateway';

const deviceServices = createDeviceServices();

registerApp({
  ...deviceServices,
  billing: createFakeBilling(process.env.EXPO_PUBLIC_BILLING_OUTCOME),
  push: createRecordedPushGateway(deviceServices.push, deviceServices.apiUrl),
});
