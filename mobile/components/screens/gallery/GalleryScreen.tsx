import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoButton } from '@/components/media/PhotoButton';
import { PhotoGrid } from '@/components/media/PhotoGrid';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Section } from '@/components/ui/Section';
import { useMerchantPage } from '@/hooks/merchants/useMerchants';
import { useReviewPhotos } from '@/hooks/reviews/useReviews';
import { VideoList } from './VideoList';

const TABS = ['photos', 'videos'] as const;

function PhotoList({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const merchantPhotos = useMerchantPage(merchantId).data?.photos ?? [];
  const query = useReviewPhotos(merchantId);
  const photos = query.data ?? [];
  const header = merchantPhotos.length > 0 && (
    <>
      <Section title={t('media.fromMerchant')}>
        <PhotoGrid photos={merchantPhotos} />
      </Section>
      <Section title={t('media.fromReviews')} />
    </>
  );
  return (
    <PagedList
      query={query}
      header={header}
      columnCount={3}
      renderItem={(photo) => (
        <View className="max-w-[31.3%] flex-1">
          <PhotoButton photos={photos} index={photos.indexOf(photo)} className="aspect-square" />
        </View>
      )}
      empty={{ icon: Images, title: t('media.empty'), message: t('media.emptyHint') }}
    />
  );
}

export function GalleryScreen({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('photos');
  return (
    <ScreenFrame title={t('media.gallery')}>
      <View className="px-4 py-2">
        <ChipGroup
          options={TABS.map((value) => ({ value, label: t(`media.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'photos' ? <PhotoList merchantId={merchantId} /> : <VideoList merchantId={merchantId} kind="user" />}
    </ScreenFrame>
  );
}
