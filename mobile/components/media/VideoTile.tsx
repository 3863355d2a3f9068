import type { Video } from '@tandian/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Text } from '@/components/ui/Text';
import { VideoPoster } from './VideoPoster';

/** `className` sets the width. */
export function VideoTile({ video, className }: { video: Video; className: string }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/videos/${video.id}`)}
      className={`gap-1.5 active:opacity-80 ${className}`}
    >
      <VideoPoster video={video} className="h-32" />
      <Text variant="caption" weight="medium" tone="foreground" numberOfLines={1}>
        {video.caption || t('videos.byAuthor', { nickname: video.nickname })}
      </Text>
    </Pressable>
  );
}
