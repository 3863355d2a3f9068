import { formatDistance, getDistanceMeters, type Merchant } from '@tandian/contracts';
import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useOrigin } from '@/hooks/cities/useOrigin';
import { copyText } from '@/utils/copyText';
import { joinDetails } from '@/utils/joinDetails';

export function AddressRow({ merchant, trailing }: { merchant: Merchant; trailing?: ReactNode }) {
  const { t } = useTranslation();
  const { origin, isUserPosition } = useOrigin();
  const { name, address, district } = merchant;
  // Many addresses are only a street, so a driver or a map app also needs the name.
  const copiedText = [district, address, name].filter(Boolean).join(' ');
  return (
    <Row
      icon={MapPin}
      title={address ?? t('merchant.addressUnknown')}
      subtitle={joinDetails(district, isUserPosition && formatDistance(getDistanceMeters(origin, merchant)))}
      trailing={
        <View className="-mr-3 flex-row">
          {address !== null && (
            <IconButton
              icon={Copy}
              variant="plain"
              label={t('map.copyAddress')}
              onPress={() => void copyText(copiedText)}
            />
          )}
          {trailing}
        </View>
      }
    />
  );
}
