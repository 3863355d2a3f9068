import path from 'node:path';
import { THEME_COLORS } from '../constants/theme';
import type { FeaturePlugins } from './featurePlugins';

export const notificationPlugins: FeaturePlugins = [
  // Mods run in reverse order, so this entry must precede the plugin whose entitlement it removes.
  path.join(__dirname, 'withSocketPush.js'),
  ['expo-notifications', { color: THEME_COLORS.light.accent }],
];
