import type { ExpoConfig } from 'expo/config';

/** The config plugins that one feature needs. */
export type FeaturePlugins = NonNullable<ExpoConfig['plugins']>;
