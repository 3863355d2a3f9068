import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { useFileUpload, useUploadedMedia } from '@/hooks/media/useUploads';
import { showToast } from '@/stores/toastStore';
import { translateError } from '@/utils/translateError';

const OVERLAY_CLASSES = 'absolute inset-0 items-center justify-center gap-1 rounded-xl bg-scrim p-2';

/** Uploads a local photo while it is mounted. */
export function UploadingPhotoTile({ uri, onUploaded }: { uri: string; onUploaded: (mediaId: string) => void }) {
  const { t } = useTranslation();
  const upload = useFileUpload();

  function startUpload() {
    upload.mutate(
      { uri, kind: 'photo' },
      { onSuccess: onUploaded, onError: (error) => showToast(translateError(error)) },
    );
  }

  const handleMount = useEffectEvent(startUpload);
  useEffect(() => handleMount(), []);

  return (
    <>
      <Photo url={uri} className="flex-1" />
      {upload.isError ? (
        <Pressable
          role="button"
          aria-label={t('media.retryUpload')}
          onPress={startUpload}
          className={`${OVERLAY_CLASSES} active:opacity-70`}
        >
          <Icon icon={RotateCw} tone="white" />
          <Text variant="caption" weight="semibold" tone="white">
            {t('common.retry')}
          </Text>
        </Pressable>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('media.uploading', { percent: upload.percent })}
          className={OVERLAY_CLASSES}
        >
          <Text weight="semibold" tone="white">
            {upload.percent}%
          </Text>
        </View>
      )}
    </>
  );
}

export function UploadedPhotoTile({ mediaId }: { mediaId: string }) {
  const { t } = useTranslation();
  const { data, error } = useUploadedMedia(mediaId);
  return (
    <>
      <Photo url={data?.thumbnailUrl} className="flex-1" />
      {error?.code === 'not_found' && (
        <View className={OVERLAY_CLASSES}>
          <Text variant="caption" weight="semibold" tone="white">
            {t('media.expired')}
          </Text>
        </View>
      )}
    </>
  );
}
