import './preview.css';
import { registerWatchApp } from '@tandian/watch/registerWatchApp';
import { nativeLocation } from '@/services/location';
import { DEV_API_URL } from '../app/apiUrl';
import { browserSecureStorage } from '../browser/standIns/secureStorage';

document.documentElement.dataset.shape = new URLSearchParams(location.search).get('shape') ?? 'round';

registerWatchApp({
  // The end-to-end tests point one build at several servers.
  apiUrl: localStorage.getItem('apiUrl') ?? DEV_API_URL,
  deviceName: 'Preview watch',
  secureStorage: browserSecureStorage,
  location: nativeLocation,
  // A browser has no hardware back button and cannot set the brightness.
  backHandler: { addEventListener: () => ({ remove: () => undefined }) },
  display: { maximizeBrightness: () => Promise.resolve(), restoreBrightness: () => Promise.resolve() },
});
