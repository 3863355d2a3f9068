import { canPostClassRecord, videoInputSchema, videoKindSchema } from '@tandian/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { DraftNotice } from '@/components/ui/form/DraftNotice';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useDraftForm } from '@/hooks/app/useDraftForm';
import { selectedVideoSchema } from '@/hooks/media/useMediaPickers';
import { useFileUpload } from '@/hooks/media/useUploads';
import { useMerchantPage } from '@/hooks/merchants/useMerchants';
import { useCreateVideo } from '@/hooks/videos/useVideos';
import { translateError } from '@/utils/translateError';
import { VideoField } from './VideoField';

const formSchema = videoInputSchema.pick({ caption: true, kind: true }).extend({ video: selectedVideoSchema });
const draftSchema = formSchema.extend({ caption: z.string(), video: selectedVideoSchema.optional() });

export function UploadVideoScreen({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const merchant = useMerchantPage(merchantId).data;
  const videoUpload = useFileUpload();
  const posterUpload = useFileUpload();
  const createVideo = useCreateVideo();
  const { form, isRestored, deleteDraft } = useDraftForm(
    formSchema,
    { video: undefined, caption: '', kind: 'user' },
    { key: `video/${merchantId}`, schema: draftSchema },
  );
  const { control } = form;
  const isUploading = videoUpload.isPending || posterUpload.isPending;
  const uploadError = isUploading ? null : (posterUpload.error ?? videoUpload.error);
  const progressLabel = t('media.uploading', { percent: videoUpload.percent });

  async function postVideo({ video: { uri, duration, posterUri }, ...fields }: z.output<typeof formSchema>) {
    const posterMediaId = posterUri && (await posterUpload.mutateAsync({ uri: posterUri, kind: 'photo' }));
    const mediaId = await videoUpload.mutateAsync({ uri, duration, kind: 'video' });
    await createVideo.mutateAsync({ params: { merchantId }, body: { ...fields, mediaId, posterMediaId } });
    deleteDraft();
  }

  return (
    <FormScreen
      title={t('videos.upload')}
      form={form}
      submitLabel={t(uploadError ? 'media.retryUpload' : 'videos.submit')}
      onSubmit={postVideo}
      onSaved={() => router.replace('/videos')}
    >
      {isRestored && !isUploading && <DraftNotice onDiscard={deleteDraft} />}
      <VideoField control={control} name="video" label={t('videos.kinds.user')} isDisabled={isUploading} />
      {isUploading && (
        <View className="gap-1.5">
          <ProgressBar label={progressLabel} percent={videoUpload.percent} />
          <Text variant="caption">{progressLabel}</Text>
        </View>
      )}
      {uploadError && (
        <Notice tone="danger" message={t('videos.uploadFailed', { reason: translateError(uploadError) })} />
      )}
      {merchant && canPostClassRecord(merchant) && (
        <ChoiceField
          control={control}
          name="kind"
          label={t('videos.postAs')}
          options={videoKindSchema.options.map((value) => ({ value, label: t(`videos.kinds.${value}`) }))}
        />
      )}
      <TextField
        control={control}
        name="caption"
        label={t('videos.caption')}
        placeholder={t('videos.captionPlaceholder')}
        readOnly={isUploading}
        multiline
      />
      <Notice message={t('videos.moderationNote')} />
    </FormScreen>
  );
}
