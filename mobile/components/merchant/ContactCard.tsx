import { formatDistance, getDistanceMeters, type Merchant } from '@tandian/contracts';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { runSignedIn } from '@/hooks/account/useAccount';
import { useOrigin } from '@/hooks/cities/useOrigin';
import { useCallMerchant } from '@/hooks/merchants/useMerchants';
import { joinDetails } from '@/utils/joinDetails';
import { OpeningHoursRow } from './OpeningHoursRow';

/** Opening hours, address and phone number. */
export function ContactCard({ merchant }: { merchant: Merchant }) {
  const { t } = useTranslation();
  const { origin, isUserPosition } = useOrigin();
  const callMerchant = useCallMerchant();
  const { phoneMasked } = merchant;
  const callButton = phoneMasked !== null && (
    <View className="-mr-3">
      <IconButton
        icon={Phone}
        variant="plain"
        label={t('merchant.call', { phoneMasked })}
        onPress={() => runSignedIn(() => callMerchant.mutate({ params: { merchantId: merchant.id } }))}
      />
    </View>
  );
  return (
    <RowGroup>
      <OpeningHoursRow merchant={merchant} />
      <Row
        icon={MapPin}
        title={joinDetails(
          merchant.address ?? t('merchant.addressUnknown'),
          merchant.district,
          isUserPosition && formatDistance(getDistanceMeters(origin, merchant)),
        )}
        trailing={callButton}
      />
    </RowGroup>
  );
}
