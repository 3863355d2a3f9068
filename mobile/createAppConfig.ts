import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { THEME_COLORS } from './constants/theme';
import { addPaymentConfig } from './plugins/addPaymentConfig';
import { mapPlugins } from './plugins/mapPlugins';
import { mediaPlugins } from './plugins/mediaPlugins';
import { notificationPlugins } from './plugins/notificationPlugins';

interface AppIdentity {
  name: string;
  applicationId: string;
  apiUrl?: string;
}

/** Absolute, because a project in another directory can use this configuration. */
function getAssetPath(fileName: string): string {
  return path.join(__dirname, 'assets', fileName);
}

export function createAppConfig({ name, applicationId, apiUrl }: AppIdentity): ExpoConfig {
  const config: ExpoConfig = {
    name,
    slug: 'tandian',
    version: '1.0.0',
    scheme: 'tandian',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: { bundleIdentifier: applicationId },
    android: {
      package: applicationId,
      adaptiveIcon: { foregroundImage: getAssetPath('adaptive-icon.png'), backgroundColor: THEME_COLORS.light.accent },
    },
    plugins: [
      'expo-router',
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash.png'),
          imageWidth: 160,
          backgroundColor: THEME_COLORS.light.background,
          dark: { backgroundColor: THEME_COLORS.dark.background },
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-camera',
        {
          cameraPermission: 'Tandian uses the camera to read QR codes.',
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      ['expo-location', { locationWhenInUsePermission: 'Tandian uses your location to show places near you.' }],
      'expo-localization',
      ...mapPlugins,
      ...mediaPlugins,
      ...notificationPlugins,
    ],
    extra: { apiUrl },
  };
  return addPaymentConfig(config, process.env);
}
