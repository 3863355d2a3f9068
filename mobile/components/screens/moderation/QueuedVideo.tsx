import type { Video } from '@tandian/contracts';
import { VideoPlayback } from '@/components/media/VideoPlayback';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { joinDetails } from '@/utils/joinDetails';

export function QueuedVideo({ video }: { video: Video }) {
  const { formatDateTime, getMerchantName } = useFormatters();
  return (
    <>
      <VideoPlayback video={video} className="h-56" />
      {video.caption ? <Text>{video.caption}</Text> : null}
      <Text variant="caption">
        {joinDetails(video.nickname, getMerchantName(video.merchant), formatDateTime(video.createdAt))}
      </Text>
    </>
  );
}
