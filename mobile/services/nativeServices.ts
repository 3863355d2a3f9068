import Constants from 'expo-constants';
import { nativeCamera } from './camera';
import { NativeDateTimePicker } from './dateTimePicker';
import type { DeviceServices } from './deviceServices';
import { nativeFileSharing } from './fileSharing';
import { nativeLocation } from './location';
import { nativeMap } from './map/nativeMap';
import { nativeMedia } from './media/nativeMedia';
import { createNativePaymentLauncher } from './nativePaymentLauncher';
import { nativeNotifications } from './notifications/nativeNotifications';
import { createSocketPushGateway } from './push/socketPushGateway';
import { nativeSecureStorage } from './secureStorage';

const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;

export const nativeServices: DeviceServices = {
  apiUrl,
  secureStorage: nativeSecureStorage,
  location: nativeLocation,
  camera: nativeCamera,
  DateTimePicker: NativeDateTimePicker,
  paymentLauncher: createNativePaymentLauncher(Constants.expoConfig?.extra?.wechatUniversalLink),
  fileSharing: nativeFileSharing,
  map: nativeMap,
  media: nativeMedia,
  push: createSocketPushGateway(apiUrl),
  notifications: nativeNotifications,
};
