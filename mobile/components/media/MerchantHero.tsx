import type { MerchantPage } from '@tandian/contracts';
import { useState } from 'react';
import { View } from 'react-native';
import { MerchantCover } from '@/components/merchant/MerchantCover';
import { MediaLabel } from './MediaLabel';
import { PhotoButton } from './PhotoButton';
import { PhotoPager } from './PhotoPager';

const HERO_HEIGHT = 256;

/** The pictures at the top of the merchant page: the merchant's own, then the latest from reviews. */
export function MerchantHero({ merchant }: { merchant: MerchantPage }) {
  const [currentIndex, setCurrentIndex] = useState(0);
  const photos = [...merchant.photos, ...merchant.reviewPhotos];
  if (photos.length === 0) {
    return <MerchantCover merchant={{ ...merchant, coverMediaId: null }} className="h-44 rounded-none pt-10" />;
  }
  return (
    <View>
      <PhotoPager
        photos={photos}
        height={HERO_HEIGHT}
        onIndexChange={setCurrentIndex}
        renderPhoto={(_photo, index) => (
          <PhotoButton photos={photos} index={index} variant="full" className="h-64 rounded-none" />
        )}
      />
      {photos.length > 1 && (
        <MediaLabel text={`${currentIndex + 1} / ${photos.length}`} className="absolute bottom-3 right-4" />
      )}
    </View>
  );
}
