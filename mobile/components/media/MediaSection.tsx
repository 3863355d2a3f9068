import type { MerchantPage } from '@tandian/contracts';
import { router } from 'expo-router';
import VideoIcon from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { Section } from '@/components/ui/Section';
import { PhotoButton } from './PhotoButton';
import { VideoTile } from './VideoTile';

export function MediaSection({ merchant }: { merchant: MerchantPage }) {
  const { t } = useTranslation();
  const { id, videos, classVideos, reviewPhotos } = merchant;
  const hasVisitorMedia = videos.length + reviewPhotos.length > 0;
  const isActive = merchant.status === 'active';
  const galleryAction = { label: t('common.seeAll'), onPress: () => router.push(`/merchants/${id}/gallery`) };
  return (
    <>
      {classVideos.length > 0 && (
        <Section
          title={t('videos.classRecordings')}
          action={{ label: t('common.seeAll'), onPress: () => router.push(`/merchants/${id}/classes`) }}
        >
          <HorizontalScroll>
            {classVideos.map((video) => (
              <VideoTile key={video.id} video={video} className="w-52" />
            ))}
          </HorizontalScroll>
        </Section>
      )}
      {(hasVisitorMedia || isActive) && (
        <Section title={t('media.gallery')} action={hasVisitorMedia ? galleryAction : undefined}>
          {hasVisitorMedia && (
            <HorizontalScroll>
              {videos.map((video) => (
                <VideoTile key={video.id} video={video} className="w-36" />
              ))}
              {reviewPhotos.map((photo, index) => (
                <PhotoButton key={photo.id} photos={reviewPhotos} index={index} className="h-32 w-32" />
              ))}
            </HorizontalScroll>
          )}
          {isActive && (
            <Button
              size="small"
              variant="secondary"
              icon={VideoIcon}
              label={t('videos.upload')}
              onPress={() => router.push(`/merchants/${id}/upload-video`)}
            />
          )}
        </Section>
      )}
    </>
  );
}
