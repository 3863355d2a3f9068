import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { THEME_COLORS } from '../mobile/constants/theme';

import { readApiUrl } from '../mobile/readApiUrl';

const config: ExpoConfig = {
  name: 'Tandian',
  slug: 'tandian-watch',
  version: '1.0.0',
  platforms: ['android'],
  userInterfaceStyle: 'dark',
  icon: '../mobile/assets/icon.png',
  backgroundColor: THEME_COLORS.dark.ink,
  android: {
    package: 'app.tandian.watch',
    // The stored snapshot holds redeemable voucher codes.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: '../mobile/assets/adaptive-icon.png', backgroundColor: THEME_COLORS.light.accent },
    // Expo's template and expo-brightness declare these. The brightness of the app's own window needs no permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: ['./plugins/withWearOs', 'expo-location', 'expo-localization'],
  extra: { apiUrl: readApiUrl() },
};

export default config;
