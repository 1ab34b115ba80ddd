import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device';

registerApp(createDeviceServices());
