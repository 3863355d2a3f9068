import { MAX_WATCH_NAME_LENGTH } from '@tandian/contracts';
import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { BackHandler } from 'react-native';
import { nativeLocation } from '@/services/location';
import { nativeSecureStorage } from '@/services/secureStorage';
import type { WatchServices } from './watchServices';

const deviceName = Constants.deviceName?.trim() || 'Wear OS';

export const nativeWatchServices: WatchServices = {
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  deviceName: Array.from(deviceName).slice(0, MAX_WATCH_NAME_LENGTH).join(''),
  secureStorage: nativeSecureStorage,
  location: nativeLocation,
  backHandler: BackHandler,
  display: {
    maximizeBrightness: () => Promise.all([setBrightnessAsync(1), activateKeepAwakeAsync()]),
    restoreBrightness: () => Promise.all([restoreSystemBrightnessAsync(), deactivateKeepAwake()]),
  },
};
