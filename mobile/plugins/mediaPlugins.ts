import type { FeaturePlugins } from './featurePlugins';

export const mediaPlugins: FeaturePlugins = [];
