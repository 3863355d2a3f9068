import { CITY_RADIUS_METERS, formatDistance, getDistanceMeters, type TakeoutMerchant } from '@tandian/contracts';
import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OriginNotice } from '@/components/city/OriginNotice';
import { MerchantCover } from '@/components/merchant/MerchantCover';
import { useOpenStatus } from '@/components/merchant/useOpenStatus';
import { AddressPicker } from '@/components/takeout/AddressPicker';
import { DeliveryTermsSummary } from '@/components/takeout/DeliveryTermsSummary';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { PagedList } from '@/components/ui/PagedList';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StarRating } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCity } from '@/hooks/cities/useCities';
import { useOrigin } from '@/hooks/cities/useOrigin';
import { useDeliveryAddress } from '@/hooks/takeout/useAddresses';
import { useTakeoutMerchants } from '@/hooks/takeout/useMenus';

function TakeoutMerchantCard({ merchant, hasDestination }: { merchant: TakeoutMerchant; hasDestination: boolean }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const openStatus = useOpenStatus(merchant);
  const { rating, terms } = merchant;
  const distanceMeters = merchant.distanceMeters ?? 0;
  return (
    <Card onPress={() => router.push(`/merchants/${merchant.id}/takeout`)} className="gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <MerchantCover merchant={merchant} className="h-[72px] w-[72px]" />
        <View className="flex-1 gap-1">
          <Text variant="item" numberOfLines={1}>
            {getMerchantName(merchant)}
          </Text>
          {rating !== null && <StarRating rating={rating} />}
          <View className="flex-row justify-between gap-2">
            <Text variant="caption" tone={openStatus.isOpen ? 'success' : 'foreground-muted'} className="shrink">
              {openStatus.label}
            </Text>
            <Text variant="caption">{formatDistance(distanceMeters)}</Text>
          </View>
        </View>
      </View>
      <DeliveryTermsSummary terms={terms} currency={merchant.currency} />
      {hasDestination && distanceMeters > terms.radiusMeters && (
        <Text variant="caption" tone="warning">
          {t('takeout.outOfRange')}
        </Text>
      )}
    </Card>
  );
}

export function TakeoutListScreen() {
  const { t } = useTranslation();
  const { getCityName } = useFormatters();
  const city = useCity();
  const { origin, isUserPosition } = useOrigin();
  const address = useDeliveryAddress();
  const isAddressInCity = address !== undefined && getDistanceMeters(address.pin, city) <= CITY_RADIUS_METERS;
  const query = useTakeoutMerchants(city.id, isAddressInCity ? address.pin : origin);
  return (
    <ScreenFrame title={t('takeout.title')}>
      <PagedList
        query={query}
        header={
          <>
            <Heading variant="title" accent={t('takeout.accent')}>
              {t('takeout.heading')}
            </Heading>
            <RowGroup>
              <AddressPicker />
            </RowGroup>
            {!isAddressInCity && <OriginNotice />}
          </>
        }
        renderItem={(merchant) => (
          <TakeoutMerchantCard merchant={merchant} hasDestination={isAddressInCity || isUserPosition} />
        )}
        empty={{
          icon: Bike,
          title: t('takeout.emptyTitle', { city: getCityName(city) }),
          action: { label: t('takeout.findRestaurant'), onPress: () => router.push('/categories/food') },
        }}
      />
    </ScreenFrame>
  );
}
