import type { MerchantSummary } from '@tandian/contracts';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hospital from 'lucide-react-native/icons/hospital';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Photo } from '@/components/ui/Photo';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StarRating } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useBookableHospitals } from '@/hooks/bookings/useBookings';
import { useCity } from '@/hooks/cities/useCities';
import { joinDetails } from '@/utils/joinDetails';

function HospitalCard({ hospital }: { hospital: MerchantSummary }) {
  const { getMerchantName } = useFormatters();
  return (
    <Card className="flex-row items-center p-3" onPress={() => router.push(`/merchants/${hospital.id}/book`)}>
      <Photo mediaId={hospital.coverMediaId} fallbackIcon={Hospital} className="h-[72px] w-[72px]" />
      <View className="flex-1 gap-1">
        <Text variant="item">{getMerchantName(hospital)}</Text>
        {hospital.rating !== null && <StarRating rating={hospital.rating} />}
        <Text variant="caption">{joinDetails(hospital.district, hospital.address)}</Text>
      </View>
      <Icon icon={ChevronRight} size={18} tone="foreground-muted" />
    </Card>
  );
}

export function HospitalsScreen() {
  const { t } = useTranslation();
  const { getCityName } = useFormatters();
  const city = useCity();
  const query = useBookableHospitals(city.id);
  return (
    <ScreenFrame title={t('bookings.hospitals.title')}>
      <PagedList
        query={query}
        header={
          <>
            <Heading variant="title" accent={t('bookings.hospitals.accent')}>
              {t('bookings.hospitals.heading')}
            </Heading>
            <Notice message={t('bookings.hospitals.emergency')} />
          </>
        }
        renderItem={(hospital) => <HospitalCard hospital={hospital} />}
        empty={{
          icon: Hospital,
          title: t('bookings.hospitals.emptyTitle', { city: getCityName(city) }),
          message: t('bookings.hospitals.emptyMessage'),
          action: { label: t('bookings.hospitals.seeAll'), onPress: () => router.push('/categories/hospital') },
        }}
      />
    </ScreenFrame>
  );
}
