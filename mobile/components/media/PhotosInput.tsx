import { idSchema } from '@tandian/contracts';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FieldFrame } from '@/components/ui/form/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePhotoPicker } from '@/hooks/media/useMediaPickers';
import { UploadedPhotoTile, UploadingPhotoTile } from './PhotoTiles';

interface PhotosInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** A photo is a local URI until it is uploaded, and then a media id. An id schema thus blocks an early submission. */
  values: string[];
  maxCount: number;
  onChange: (values: string[]) => void;
}

function isMediaId(value: string): boolean {
  return idSchema.safeParse(value).success;
}

export function PhotosInput({ values, maxCount, onChange, error, ...frameProps }: PhotosInputProps) {
  const { t } = useTranslation();
  const picker = usePhotoPicker();
  // Several uploads can finish between two renders, and each must build on the result of the previous one.
  const latestValues = useRef(values);
  useEffect(() => {
    latestValues.current = values;
  }, [values]);

  function updateValues(getValues: (current: string[]) => string[]) {
    latestValues.current = getValues(latestValues.current);
    onChange(latestValues.current);
  }

  function addPhotos() {
    picker.mutate(maxCount - values.length, { onSuccess: (uris) => updateValues((current) => [...current, ...uris]) });
  }

  return (
    <FieldFrame {...frameProps} error={error && !values.every(isMediaId) ? t('media.uploadsUnfinished') : error}>
      <View className="-m-1 flex-row flex-wrap">
        {values.map((value, index) => (
          <View key={value} className="aspect-square w-1/3 p-1">
            <View className="flex-1">
              {isMediaId(value) ? (
                <UploadedPhotoTile mediaId={value} />
              ) : (
                <UploadingPhotoTile
                  uri={value}
                  onUploaded={(mediaId) =>
                    updateValues((current) => current.map((item) => (item === value ? mediaId : item)))
                  }
                />
              )}
            </View>
            <Pressable
              role="button"
              aria-label={t('media.removePhoto', { number: index + 1 })}
              onPress={() => updateValues((current) => current.filter((item) => item !== value))}
              className="absolute right-0 top-0 h-11 w-11 items-center justify-center active:opacity-60"
            >
              <View className="rounded-full bg-scrim p-1">
                <Icon icon={X} size={16} tone="white" />
              </View>
            </Pressable>
          </View>
        ))}
        {values.length < maxCount && (
          <View className="aspect-square w-1/3 p-1">
            <Pressable
              role="button"
              disabled={picker.isPending}
              onPress={addPhotos}
              className="flex-1 items-center justify-center gap-1.5 rounded-xl border border-dashed border-foreground-muted bg-surface active:opacity-70"
            >
              <Icon icon={ImagePlus} size={24} />
              <Text variant="caption" weight="medium" className="text-center">
                {picker.isPending ? t('common.loading') : t('media.addPhotos', { count: maxCount })}
              </Text>
            </Pressable>
          </View>
        )}
      </View>
    </FieldFrame>
  );
}
