import type { FeaturePlugins } from './featurePlugins';

export const paymentPlugins: FeaturePlugins = [];
