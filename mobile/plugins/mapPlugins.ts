import type { FeaturePlugins } from './featurePlugins';

export const mapPlugins: FeaturePlugins = [];
