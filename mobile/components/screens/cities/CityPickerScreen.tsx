import { type City, findNearestCity } from '@tandian/contracts';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CityList } from '@/components/city/CityList';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Notice } from '@/components/ui/Notice';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { selectCity, useCities } from '@/hooks/cities/useCities';
import { useRequestPosition } from '@/hooks/cities/useOrigin';
import { useCityStore } from '@/stores/cityStore';
import { navigateBack } from '@/utils/navigateBack';

function LocateButton({ onLocated }: { onLocated: (city: City) => void }) {
  const { t } = useTranslation();
  const cities = useCities().data?.items;
  const requestPosition = useRequestPosition();
  const [errorMessage, setErrorMessage] = useState<string>();

  function locateCity() {
    requestPosition.mutate(undefined, {
      onSuccess(position) {
        const city = position && findNearestCity(cities ?? [], position);
        if (city) {
          onLocated(city);
        } else {
          setErrorMessage(t(position ? 'cities.noneNearby' : 'cities.noPosition'));
        }
      },
    });
  }

  return (
    <View className="gap-2 py-1">
      <Button
        label={t('cities.locate')}
        icon={LocateFixed}
        variant="secondary"
        isDisabled={!cities}
        isLoading={requestPosition.isPending}
        onPress={locateCity}
      />
      {errorMessage ? <Notice tone="warning" message={errorMessage} /> : null}
    </View>
  );
}

export function CityPickerScreen({ isFirstLaunch = false }: { isFirstLaunch?: boolean }) {
  const { t } = useTranslation();
  const selectedCityId = useCityStore((state) => state.city?.id);

  function handleSelect(city: City) {
    selectCity(city);
    if (!isFirstLaunch) {
      navigateBack();
    }
  }

  return (
    <ScreenFrame title={isFirstLaunch ? undefined : t('cities.title')}>
      {isFirstLaunch && (
        <View className="gap-1 px-4 pb-1 pt-6">
          <Heading variant="title" accent={t('cities.headingAccent')}>
            {t('cities.heading')}
          </Heading>
          <Text tone="foreground-muted">{t('cities.introduction')}</Text>
        </View>
      )}
      <CityList
        selectedCityId={selectedCityId}
        header={<LocateButton onLocated={handleSelect} />}
        onSelect={handleSelect}
      />
    </ScreenFrame>
  );
}
