import { createContext, use } from 'react';
import type { CameraService } from './camera';
import type { CrashReporter } from './crashReporter';
import type { DateTimePicker } from './dateTimePicker';
import type { FileSharing } from './fileSharing';
import type { LocationService } from './location';
import type { MapService } from './map/mapService';
import type { MediaService } from './media/mediaService';
import type { NetworkMonitor } from './network';
import type { NotificationService } from './notifications/notificationService';
import type { PaymentLauncher } from './paymentLauncher';
import type { PushGateway } from './push/pushGateway';
import type { SecureStorage } from './secureStorage';

/** Everything that the app needs from the device and that an entry point supplies. */
export interface DeviceServices {
  apiUrl: string;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  /** Null when the build has no crash reporting key. */
  crashReporter: CrashReporter | null;
  location: LocationService;
  camera: CameraService;
  DateTimePicker: DateTimePicker;
  paymentLauncher: PaymentLauncher;
  fileSharing: FileSharing;
  map: MapService;
  media: MediaService;
  push: PushGateway;
  notifications: NotificationService;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) {
    throw new Error('useDeviceServices requires a DeviceServicesContext provider');
  }
  return services;
}
