import Constants from 'expo-constants';

import { deviceBilling } from './billing/device';
import { createDeviceBrightness } from './brightness/device';
import { deviceCamera } from './camera/device';
import { deviceFileCache } from './fileCache/device';
import { deviceFilePicker } from './filePicker/device';
import { DeviceHtmlViewer } from './htmlViewer/device';
import { deviceKeychain } from './keychain/device';
import { createDeviceNetwork } from './network/device';
import { devicePrinter } from './printer/device';
import { createDevicePushGateway } from './push/device';
import { createDeviceStorage } from './storage/device';
import { deviceTimePicker } from './timePicker/device';
import type { Services } from './types';

function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when the app was built');
  return apiUrl;
}

export function createDeviceServices(): Services {
  return {
    apiUrl: getApiUrl(),
    billing: deviceBilling,
    brightness: createDeviceBrightness(),
    camera: deviceCamera,
    fileCache: deviceFileCache,
    filePicker: deviceFilePicker,
    HtmlViewer: DeviceHtmlViewer,
    keychain: deviceKeychain,
    network: createDeviceNetwork(),
    printer: devicePrinter,
    push: createDevicePushGateway(),
    storage: createDeviceStorage(),
    timePicker: deviceTimePicker,
  };
}
