import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { THEME_COLORS } from './constants/theme';
import { permissions as chinesePermissions } from './locales/zh-CN/permissions';
import { addPaymentConfig } from './plugins/addPaymentConfig';
import { mapPlugins } from './plugins/mapPlugins';
import { notificationPlugins } from './plugins/notificationPlugins';
import { BLOCKED_ANDROID_PERMISSIONS, permissionPlugins } from './plugins/permissionPlugins';

interface AppIdentity {
  name: string;
  chineseName: string;
  applicationId: string;
  apiUrl?: string;
}

/** Absolute, because a project in another directory can use this configuration. */
function getAssetPath(fileName: string): string {
  return path.join(__dirname, 'assets', fileName);
}

export function createAppConfig({ name, chineseName, applicationId, apiUrl }: AppIdentity): ExpoConfig {
  const config: ExpoConfig = {
    name,
    slug: 'tandian',
    version: '1.0.0',
    scheme: 'tandian',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    locales: {
      'zh-Hans': {
        ios: {
          CFBundleDisplayName: chineseName,
          NSCameraUsageDescription: chinesePermissions.camera,
          NSLocationWhenInUseUsageDescription: chinesePermissions.location,
          NSPhotoLibraryUsageDescription: chinesePermissions.photos,
        },
        android: { app_name: chineseName },
      },
    },
    ios: { bundleIdentifier: applicationId, config: { usesNonExemptEncryption: false } },
    android: {
      package: applicationId,
      // A backup would copy the cached voucher codes off the phone.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: { foregroundImage: getAssetPath('adaptive-icon.png'), backgroundColor: THEME_COLORS.light.accent },
    },
    plugins: [
      'expo-router',
      'expo-video',
      ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash.png'),
          imageWidth: 160,
          backgroundColor: THEME_COLORS.light.background,
          dark: { backgroundColor: THEME_COLORS.dark.background },
        },
      ],
      ...permissionPlugins,
      ...mapPlugins,
      ...notificationPlugins,
    ],
    extra: { apiUrl, bugsnagApiKey: process.env.BUGSNAG_API_KEY },
  };
  return addPaymentConfig(config, process.env);
}
