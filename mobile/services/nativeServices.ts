import Constants from 'expo-constants';
import { nativeCamera } from './camera';
import { startCrashReporter } from './crashReporter';
import { NativeDateTimePicker } from './dateTimePicker';
import type { DeviceServices } from './deviceServices';
import { nativeFileSharing } from './fileSharing';
import { nativeLocation } from './location';
import { nativeMap } from './map/nativeMap';
import { nativeMedia } from './media/nativeMedia';
import { createNativePaymentLauncher } from './nativePaymentLauncher';
import { createNativeNetworkMonitor } from './network';
import { nativeNotifications } from './notifications/nativeNotifications';
import { createSocketPushGateway } from './push/socketPushGateway';
import { nativeSecureStorage } from './secureStorage';

const buildSettings = Constants.expoConfig?.extra ?? {};

export function createNativeServices(apiUrl: string = buildSettings.apiUrl): DeviceServices {
  const network = createNativeNetworkMonitor(apiUrl);
  return {
    apiUrl,
    secureStorage: nativeSecureStorage,
    network,
    crashReporter: startCrashReporter(buildSettings.bugsnagApiKey, network),
    location: nativeLocation,
    camera: nativeCamera,
    DateTimePicker: NativeDateTimePicker,
    paymentLauncher: createNativePaymentLauncher(buildSettings.wechatUniversalLink),
    fileSharing: nativeFileSharing,
    map: nativeMap,
    media: nativeMedia,
    push: createSocketPushGateway(apiUrl),
    notifications: nativeNotifications,
  };
}
