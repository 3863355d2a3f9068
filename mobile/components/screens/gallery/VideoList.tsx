import type { VideoKind } from '@tandian/contracts';
import VideoIcon from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { VideoTile } from '@/components/media/VideoTile';
import { PagedList } from '@/components/ui/PagedList';
import { useMerchantVideos } from '@/hooks/videos/useVideos';

export function VideoList({ merchantId, kind }: { merchantId: string; kind: VideoKind }) {
  const { t } = useTranslation();
  const videos = useMerchantVideos(merchantId, kind);
  return (
    <PagedList
      query={videos}
      columnCount={2}
      renderItem={(video) => <VideoTile video={video} className="max-w-[48.5%] flex-1" />}
      empty={{ icon: VideoIcon, title: t('videos.empty'), message: t('videos.emptyHint') }}
    />
  );
}
