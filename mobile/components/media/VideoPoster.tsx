import Play from 'lucide-react-native/icons/play';
import VideoIcon from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { MediaLabel } from './MediaLabel';

export interface VideoPreview {
  posterUrl: string | null;
  durationSec: number | null;
}

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** `className` sets the size. */
export function VideoPoster({ video, className }: { video: VideoPreview; className: string }) {
  return (
    <View className={`items-center justify-center ${className}`}>
      <Photo url={video.posterUrl} fallbackIcon={VideoIcon} className="absolute inset-0" />
      <View className="h-11 w-11 items-center justify-center rounded-full bg-surface">
        <Icon icon={Play} size={18} isFilled />
      </View>
      {video.durationSec !== null && (
        <MediaLabel text={formatDuration(Math.round(video.durationSec))} className="absolute bottom-2 right-2" />
      )}
    </View>
  );
}
