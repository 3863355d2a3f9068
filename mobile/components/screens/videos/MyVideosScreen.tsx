import type { Video } from '@tandian/contracts';
import { router } from 'expo-router';
import VideoIcon from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VideoPoster } from '@/components/media/VideoPoster';
import { ContentStatusBadge } from '@/components/moderation/ContentStatusBadge';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useOwnVideos } from '@/hooks/videos/useVideos';
import { VideoStatusNotice } from './VideoStatusNotice';

function OwnVideoCard({ video }: { video: Video }) {
  const { formatDay, getMerchantName } = useFormatters();
  return (
    <Card onPress={() => router.push(`/videos/${video.id}`)} className="p-2.5">
      <View className="flex-row gap-3">
        <VideoPoster video={video} className="h-28 w-32" />
        <View className="flex-1 gap-1 py-1">
          <Text variant="item" numberOfLines={1}>
            {getMerchantName(video.merchant)}
          </Text>
          <Text tone="foreground-muted" numberOfLines={2}>
            {video.caption}
          </Text>
          <View className="mt-auto flex-row flex-wrap items-center gap-2">
            <ContentStatusBadge status={video.status} />
            <Text variant="caption">{formatDay(video.createdAt, video.merchant.timeZone)}</Text>
          </View>
        </View>
      </View>
      <VideoStatusNotice video={video} />
    </Card>
  );
}

export function MyVideosScreen() {
  const { t } = useTranslation();
  const videos = useOwnVideos();
  return (
    <ScreenFrame title={t('videos.own.title')}>
      <PagedList
        query={videos}
        renderItem={(video) => <OwnVideoCard video={video} />}
        empty={{ icon: VideoIcon, title: t('videos.empty'), message: t('videos.emptyHint') }}
      />
    </ScreenFrame>
  );
}
