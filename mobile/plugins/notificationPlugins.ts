import type { FeaturePlugins } from './featurePlugins';

export const notificationPlugins: FeaturePlugins = [];
