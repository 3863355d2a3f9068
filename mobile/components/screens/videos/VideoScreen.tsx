import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VideoPlayback } from '@/components/media/VideoPlayback';
import { MerchantRow } from '@/components/merchant/MerchantRow';
import { ContentMenu } from '@/components/moderation/ContentMenu';
import { ContentStatusBadge } from '@/components/moderation/ContentStatusBadge';
import { Avatar } from '@/components/ui/Avatar';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccountId } from '@/hooks/api/useEndpoint';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useDeleteVideo, useVideo } from '@/hooks/videos/useVideos';
import { navigateBack } from '@/utils/navigateBack';
import { VideoStatusNotice } from './VideoStatusNotice';

export function VideoScreen({ videoId }: { videoId: string }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const accountId = useAccountId();
  const query = useVideo(videoId);
  const deleteVideo = useDeleteVideo();
  const video = query.data;
  if (!video) {
    return <PendingScreen query={query} />;
  }

  const isOwn = video.userId === accountId;
  return (
    <Screen
      title={t(`videos.kinds.${video.kind}`)}
      query={query}
      headerRight={!isOwn && <ContentMenu subject={{ subjectType: 'video', subjectId: videoId }} author={video} />}
    >
      <VideoPlayback video={video} startsPlaying className="aspect-[4/5]" />
      <View className="flex-row items-center gap-3">
        <Avatar name={video.nickname} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={1}>
            {video.nickname}
          </Text>
          <Text variant="caption">{formatDay(video.createdAt, video.merchant.timeZone)}</Text>
        </View>
        {isOwn && <ContentStatusBadge status={video.status} />}
      </View>
      {video.caption ? <Text>{video.caption}</Text> : null}
      <VideoStatusNotice video={video} />
      <RowGroup>
        <MerchantRow merchant={video.merchant} />
      </RowGroup>
      {isOwn && (
        <ConfirmButton
          label={t('common.delete')}
          isLoading={deleteVideo.isPending}
          needsNetwork
          confirmation={{
            title: t('videos.deleteTitle'),
            message: t('videos.deleteMessage'),
            confirmLabel: t('videos.deleteConfirm'),
          }}
          onPress={() => deleteVideo.mutate({ params: { videoId } }, { onSuccess: navigateBack })}
        />
      )}
    </Screen>
  );
}
