import type { FeaturePlugins } from './featurePlugins';

export const mediaPlugins: FeaturePlugins = [
  [
    'expo-image-picker',
    { photosPermission: 'Tandian uses the photos and videos that you choose to post.', microphonePermission: false },
  ],
  'expo-video',
];
