import Constants from 'expo-constants';
import { nativeCamera } from './camera';
import { NativeDateTimePicker } from './dateTimePicker';
import type { DeviceServices } from './deviceServices';
import { nativeLocation } from './location';
import { nativePaymentLauncher } from './paymentLauncher';
import { nativeSecureStorage } from './secureStorage';

export const nativeServices: DeviceServices = {
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  secureStorage: nativeSecureStorage,
  location: nativeLocation,
  camera: nativeCamera,
  DateTimePicker: NativeDateTimePicker,
  paymentLauncher: nativePaymentLauncher,
};
