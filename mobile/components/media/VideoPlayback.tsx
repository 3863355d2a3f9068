import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { useTheme } from '@/hooks/app/useTheme';
import { useDeviceServices } from '@/services/deviceServices';
import { showToast } from '@/stores/toastStore';
import { VideoPoster, type VideoPreview } from './VideoPoster';

interface VideoPlaybackProps {
  video: VideoPreview & { url: string };
  startsPlaying?: boolean;
  /** Sets the size. */
  className: string;
}

/** A poster that becomes a player when it is pressed. */
export function VideoPlayback({ video, startsPlaying = false, className }: VideoPlaybackProps) {
  const { t } = useTranslation();
  const { media } = useDeviceServices();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<'idle' | 'loading' | 'playing'>(startsPlaying ? 'loading' : 'idle');

  function handleError() {
    setStatus('idle');
    showToast(t('videos.playbackFailed'));
  }

  if (status === 'idle' || !isFocused) {
    return (
      <Pressable
        role="button"
        aria-label={t('videos.play')}
        onPress={() => setStatus('loading')}
        className="active:opacity-80"
      >
        <VideoPoster video={video} className={className} />
      </Pressable>
    );
  }
  return (
    <View className={`overflow-hidden rounded-xl bg-ink ${className}`}>
      <media.VideoPlayer url={video.url} onFirstFrame={() => setStatus('playing')} onError={handleError} />
      {status === 'loading' && (
        <>
          <Photo url={video.posterUrl} className="flex-1" />
          <View className="absolute inset-0 justify-center bg-scrim">
            <ActivityIndicator color={colors.white} aria-label={t('common.loading')} />
          </View>
        </>
      )}
    </View>
  );
}
