import { permissions } from '../locales/en/permissions';
import type { FeaturePlugins } from './featurePlugins';

/** `false` removes a permission that the plugin would add by default. */
export const permissionPlugins: FeaturePlugins = [
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-camera', { cameraPermission: permissions.camera, microphonePermission: false, recordAudioAndroid: false }],
  [
    'expo-image-picker',
    { photosPermission: permissions.photos, cameraPermission: permissions.camera, microphonePermission: false },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: permissions.location,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
];

/** The project template or a library's manifest declares these, and the app uses none. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'WRITE_SETTINGS',
].map((name) => `android.permission.${name}`);
