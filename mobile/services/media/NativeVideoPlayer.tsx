import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';
import type { VideoPlayerProps } from './mediaService';

export function NativeVideoPlayer({ url, onFirstFrame, onError }: VideoPlayerProps) {
  const player = useVideoPlayer(url, (createdPlayer) => createdPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    }
  });
  // On Android only a texture view is clipped by the rounded corners of its parent.
  return (
    <VideoView
      player={player}
      surfaceType="textureView"
      onFirstFrameRender={onFirstFrame}
      style={StyleSheet.absoluteFill}
    />
  );
}
