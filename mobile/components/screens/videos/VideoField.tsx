import VideoIcon from 'lucide-react-native/icons/video';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { VideoPlayback } from '@/components/media/VideoPlayback';
import { Button } from '@/components/ui/Button';
import { FieldFrame, type FieldProps } from '@/components/ui/form/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { selectedVideoSchema, useVideoPicker } from '@/hooks/media/useMediaPickers';
import { translateError } from '@/utils/translateError';

/** The value matches `selectedVideoSchema`. */
export function VideoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isDisabled,
}: FieldProps<Values, Output> & { isDisabled: boolean }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const picker = useVideoPicker();
  const video = selectedVideoSchema.safeParse(field.value).data;
  const pickerError =
    picker.error && (picker.error.code === 'payload_too_large' ? t('videos.tooLarge') : translateError(picker.error));

  function pickVideo() {
    picker.mutate(undefined, { onSuccess: (selectedVideo) => selectedVideo && field.onChange(selectedVideo) });
  }

  return (
    <FieldFrame label={label} error={pickerError ?? fieldState.error?.message}>
      {video ? (
        <>
          <VideoPlayback
            key={video.uri}
            video={{ url: video.uri, posterUrl: video.posterUri, durationSec: video.duration }}
            className="h-56"
          />
          <Button
            size="small"
            variant="muted"
            label={t('videos.chooseAnother')}
            isLoading={picker.isPending}
            isDisabled={isDisabled}
            onPress={pickVideo}
          />
        </>
      ) : (
        <Pressable
          role="button"
          aria-label={t('videos.choose')}
          accessibilityHint={t('videos.limits')}
          disabled={picker.isPending}
          onPress={pickVideo}
          className="h-56 items-center justify-center gap-1.5 rounded-2xl border border-dashed border-foreground-muted bg-surface active:opacity-70"
        >
          <Icon icon={VideoIcon} size={32} />
          <Text variant="item">{t(picker.isPending ? 'common.loading' : 'videos.choose')}</Text>
          <Text variant="caption">{t('videos.limits')}</Text>
        </Pressable>
      )}
    </FieldFrame>
  );
}
