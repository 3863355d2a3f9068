import { CATEGORY_NAMES, getDistanceMeters, type MerchantSummary } from '@tandian/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { CampaignBanners } from '@/components/campaign/CampaignBanners';
import { ExploreSection } from '@/components/guide/ExploreSection';
import { MerchantTile } from '@/components/merchant/MerchantTile';
import { UnpaidOrders } from '@/components/order/UnpaidOrders';
import { LiveTickets } from '@/components/queue/LiveTickets';
import { ForYouSection } from '@/components/recommendation/ForYouSection';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useLocale } from '@/hooks/app/useLocale';
import { useCity } from '@/hooks/cities/useCities';
import { useOrigin } from '@/hooks/cities/useOrigin';
import { usePopularMerchants } from '@/hooks/merchants/useMerchants';
import { joinDetails } from '@/utils/joinDetails';
import { CategoryGrid } from './CategoryGrid';
import { HomeHeader } from './HomeHeader';

/** The list is requested without a position, so the distance is computed here. */
function PopularTile({ merchant }: { merchant: MerchantSummary }) {
  const locale = useLocale();
  const { origin, isUserPosition } = useOrigin();
  const [categoryId] = merchant.categoryIds;
  return (
    <MerchantTile
      merchant={{ ...merchant, distanceMeters: isUserPosition ? getDistanceMeters(origin, merchant) : null }}
    >
      <Text variant="caption" numberOfLines={1}>
        {joinDetails(categoryId && CATEGORY_NAMES[categoryId][locale], merchant.topDish ?? merchant.district)}
      </Text>
    </MerchantTile>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const city = useCity();
  const cityName = useFormatters().getCityName(city);
  const popularMerchants = usePopularMerchants(city.id);
  return (
    <ScreenFrame>
      <PagedList
        query={popularMerchants}
        columnCount={2}
        onRefresh={() => queryClient.invalidateQueries()}
        renderItem={(merchant) => <PopularTile merchant={merchant} />}
        empty={{
          icon: Store,
          title: t('home.noMerchants', { cityName }),
          action: { label: t('cities.title'), onPress: () => router.push('/cities') },
        }}
        header={
          <>
            <HomeHeader cityName={cityName} />
            <CategoryGrid />
            <CampaignBanners />
            <LiveTickets />
            <UnpaidOrders />
            <ForYouSection />
            <ExploreSection />
            <Section title={t('home.popular', { cityName })} accent={t('home.popularAccent', { cityName })} />
          </>
        }
      />
    </ScreenFrame>
  );
}
