import './preview.css';
import { registerApp } from '@/registerApp';
import type { DeviceServices } from '@/services/deviceServices';
import { nativeLocation } from '@/services/location';
import { createSocketPushGateway } from '@/services/push/socketPushGateway';
import { DEV_API_URL } from '../app/apiUrl';
import { createDevOverlay } from '../app/DevOverlay';
import { fakePaymentLauncher } from '../app/fakePaymentApp';
import { browserCamera } from './standIns/camera';
import { BrowserDateTimePicker } from './standIns/dateTimePicker';
import { browserFileSharing } from './standIns/fileSharing';
import { browserMap } from './standIns/map';
import { browserMedia } from './standIns/media';
import { browserNetwork } from './standIns/network';
import { browserNotifications } from './standIns/notifications';
import { browserSecureStorage } from './standIns/secureStorage';

// The end-to-end tests point one build at several servers.
const apiUrl = localStorage.getItem('apiUrl') ?? DEV_API_URL;

const services: DeviceServices = {
  apiUrl,
  secureStorage: browserSecureStorage,
  network: browserNetwork,
  crashReporter: null,
  location: nativeLocation,
  camera: browserCamera,
  DateTimePicker: BrowserDateTimePicker,
  paymentLauncher: fakePaymentLauncher,
  fileSharing: browserFileSharing,
  map: browserMap,
  media: browserMedia,
  push: createSocketPushGateway(apiUrl),
  notifications: browserNotifications,
};

registerApp(services, createDevOverlay(apiUrl));
