import { type City, formatTime, type GuideSummary, MAX_PAGE_SIZE } from '@tandian/contracts';
import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GuideCard } from '@/components/guide/GuideCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FilterChips } from '@/components/ui/FilterChips';
import { Heading } from '@/components/ui/Heading';
import { QueryView } from '@/components/ui/QueryView';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useLocale } from '@/hooks/app/useLocale';
import { useServerTime } from '@/hooks/app/useServerTime';
import { selectCity, useCities } from '@/hooks/cities/useCities';
import { useGuides } from '@/hooks/guides/useGuides';
import { showToast } from '@/stores/toastStore';
import { joinDetails } from '@/utils/joinDetails';

const DOMESTIC_COUNTRY_CODE = 'CN';

function Destination({ city, guides }: { city: City; guides: GuideSummary[] }) {
  const { t } = useTranslation();
  const now = useServerTime(60_000);
  const cityName = useFormatters().getCityName(city);

  function switchCity() {
    selectCity(city);
    showToast(t('guides.overseas.switched', { cityName, currency: city.currency }));
    router.dismissTo('/');
  }

  return (
    <View className="gap-3 border-t border-border pt-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Heading>{cityName}</Heading>
          <Text variant="caption">
            {joinDetails(t('common.localTime', { time: formatTime(now, city.timeZone) }), city.currency)}
          </Text>
        </View>
        <Button
          size="small"
          variant="secondary"
          className="max-w-[50%]"
          label={t('guides.overseas.switchTo', { cityName })}
          onPress={switchCity}
        />
      </View>
      {guides.map((guide) => (
        <GuideCard key={guide.id} guide={guide} />
      ))}
    </View>
  );
}

export function OverseasScreen() {
  const { t } = useTranslation();
  const isEnglish = useLocale() === 'en';
  const [countryCode, setCountryCode] = useState<string>();
  const citiesQuery = useCities();
  const guidesQuery = useGuides({ section: 'overseas', countryCode, limit: MAX_PAGE_SIZE });
  const title = t('guides.sections.overseas');
  if (!citiesQuery.data) {
    return <PendingScreen title={title} query={citiesQuery} />;
  }

  const cities = citiesQuery.data.items.filter((city) => city.countryCode !== DOMESTIC_COUNTRY_CODE);
  const countCities = (code: string) => cities.filter((city) => city.countryCode === code).length;
  const countryNames = new Map(
    cities.map((city) => [city.countryCode, isEnglish ? city.countryName : city.countryNameZh]),
  );
  const countryOptions = Array.from(countryNames, ([value, label]) => ({ value, label })).sort(
    (first, second) => countCities(second.value) - countCities(first.value),
  );

  /** A country shows all of its cities. Without one, only cities that have a guide appear. */
  function renderDestinations(guides: GuideSummary[]) {
    const destinations = cities
      .map((city) => ({ city, guides: guides.filter((guide) => guide.cityId === city.id) }))
      .filter((destination) =>
        countryCode ? destination.city.countryCode === countryCode : destination.guides.length > 0,
      )
      .sort((first, second) => second.guides.length - first.guides.length);
    return destinations.length === 0 ? (
      <EmptyState icon={Globe} title={t('guides.overseas.empty')} />
    ) : (
      destinations.map((destination) => <Destination key={destination.city.id} {...destination} />)
    );
  }

  return (
    <Screen title={title} query={guidesQuery}>
      <Heading variant="title" accent={t('guides.overseas.headingAccent')}>
        {t('guides.overseas.heading')}
      </Heading>
      <FilterChips
        allLabel={t('guides.overseas.featured')}
        options={countryOptions}
        value={countryCode}
        onChange={setCountryCode}
      />
      <QueryView query={guidesQuery}>{renderDestinations}</QueryView>
    </Screen>
  );
}
