import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MediaSection } from '@/components/media/MediaSection';
import { MerchantHero } from '@/components/media/MerchantHero';
import { ClaimPrompt } from '@/components/merchant/ClaimPrompt';
import { ContactCard } from '@/components/merchant/ContactCard';
import { RankedPeopleSection } from '@/components/ranking/RankedPeopleSection';
import { MerchantViewRecorder } from '@/components/recommendation/MerchantViewRecorder';
import { DishesSection } from '@/components/review/DishesSection';
import { OwnReviewCard } from '@/components/review/OwnReviewCard';
import { RatingSummary } from '@/components/review/RatingSummary';
import { ReviewsSection } from '@/components/review/ReviewsSection';
import { MerchantHeaderActions } from '@/components/save/MerchantHeaderActions';
import { Heading } from '@/components/ui/Heading';
import { Notice } from '@/components/ui/Notice';
import { CachedDataNotice } from '@/components/ui/QueryView';
import { PendingScreen } from '@/components/ui/Screen';
import { BackButton, ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useMerchantPage } from '@/hooks/merchants/useMerchants';
import { DealsSection } from './DealsSection';
import { MerchantFooter } from './MerchantFooter';
import { ServiceButtons } from './ServiceButtons';

/** Past this scroll offset the header gets a background, so that content stays clear of the status bar. */
const HEADER_SCROLL_OFFSET = 80;

export function MerchantScreen({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const insets = useSafeAreaInsets();
  const query = useMerchantPage(merchantId);
  const scrollProps = useScrollProps(query.refetch);
  const [isScrolled, setIsScrolled] = useState(false);
  const merchant = query.data;
  if (!merchant) {
    return <PendingScreen query={query} />;
  }

  const name = getMerchantName(merchant);
  const isActive = merchant.status === 'active';
  const { ownReview } = merchant;
  return (
    <ScreenFrame isEdgeToEdge footer={isActive && <MerchantFooter merchant={merchant} />}>
      <ScrollView
        {...scrollProps}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > HEADER_SCROLL_OFFSET)}
      >
        <View className="-mx-4 -mt-2">
          <MerchantHero merchant={merchant} />
        </View>
        <CachedDataNotice query={query} />
        <View className="gap-1">
          <Heading variant="title">{name}</Heading>
          {name !== merchant.name && <Text tone="foreground-muted">{merchant.name}</Text>}
          <RatingSummary merchant={merchant} />
        </View>
        {ownReview && ownReview.status !== 'published' && <OwnReviewCard review={ownReview} />}
        {isActive ? (
          <ContactCard merchant={merchant} />
        ) : (
          <Notice tone="danger" message={t('errors.merchant_closed')} />
        )}
        {isActive && <ServiceButtons merchant={merchant} />}
        <DealsSection deals={merchant.deals} />
        <RankedPeopleSection merchant={merchant} />
        <DishesSection merchant={merchant} />
        <MediaSection merchant={merchant} />
        <ReviewsSection merchant={merchant} />
        {isActive && !merchant.ownerUserId && <ClaimPrompt merchantId={merchantId} />}
      </ScrollView>
      <MerchantViewRecorder merchant={merchant} />
      <View
        className="absolute inset-x-0 top-0 flex-row items-center gap-2 px-4 pb-2"
        style={{ paddingTop: insets.top + 8 }}
      >
        {isScrolled && <View className="absolute inset-0 bg-background" />}
        <BackButton variant="surface" />
        <View className="flex-1">
          {isScrolled && (
            <Text variant="item" numberOfLines={1}>
              {name}
            </Text>
          )}
        </View>
        <MerchantHeaderActions merchant={merchant} />
      </View>
    </ScreenFrame>
  );
}
