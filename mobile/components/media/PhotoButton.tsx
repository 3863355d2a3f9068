import type { MediaVariant, PhotoLink } from '@tandian/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { PhotoViewer } from './PhotoViewer';

interface PhotoButtonProps {
  photos: PhotoLink[];
  index: number;
  variant?: MediaVariant;
  /** Sets the size. */
  className: string;
}

/** Shows one of `photos`, and opens the viewer on it. */
export function PhotoButton({ photos, index, variant = 'thumbnail', className }: PhotoButtonProps) {
  const { t } = useTranslation();
  const [isViewing, setIsViewing] = useState(false);
  const photo = photos[index];
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('media.photo', { number: index + 1 })}
        onPress={() => setIsViewing(true)}
        className="active:opacity-80"
      >
        <Photo url={variant === 'full' ? photo?.url : photo?.thumbnailUrl} className={className} />
      </Pressable>
      {isViewing && <PhotoViewer photos={photos} initialIndex={index} onClose={() => setIsViewing(false)} />}
    </>
  );
}
