import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useOrigin, useRequestPosition } from '@/hooks/cities/useOrigin';

/** Says that distances start at the city centre, when they do. */
export function OriginNotice() {
  const { t } = useTranslation();
  const { isUserPosition } = useOrigin();
  const requestPosition = useRequestPosition();
  if (isUserPosition) {
    return null;
  }
  if (requestPosition.isSuccess) {
    return (
      <Notice icon={MapPin} message={t(requestPosition.data ? 'cities.outsideCity' : 'cities.centreWithoutPosition')} />
    );
  }
  return (
    <Notice
      icon={MapPin}
      message={t('cities.fromCentre')}
      action={{ label: t('cities.locate'), isDisabled: requestPosition.isPending, onPress: requestPosition.mutate }}
    />
  );
}
