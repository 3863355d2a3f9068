import type { FeaturePlugins } from './featurePlugins';

export const mapPlugins: FeaturePlugins = [
  ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY }],
  '@maplibre/maplibre-react-native',
];
