import type { Merchant } from '@tandian/contracts';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AddressMap } from '@/components/map/AddressMap';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { runSignedIn } from '@/hooks/account/useAccount';
import { useCallMerchant } from '@/hooks/merchants/useMerchants';
import { AddressRow } from './AddressRow';
import { OpeningHoursRow } from './OpeningHoursRow';

/** Opening hours, address, phone number and map. */
export function ContactCard({ merchant }: { merchant: Merchant }) {
  const { t } = useTranslation();
  const callMerchant = useCallMerchant();
  const { phoneMasked } = merchant;
  const callButton = phoneMasked !== null && (
    <IconButton
      icon={Phone}
      variant="plain"
      label={t('merchant.call', { phoneMasked })}
      onPress={() => runSignedIn(() => callMerchant.mutate({ params: { merchantId: merchant.id } }))}
    />
  );
  return (
    <RowGroup>
      <OpeningHoursRow merchant={merchant} />
      <AddressRow merchant={merchant} trailing={callButton} />
      <Pressable
        role="button"
        aria-label={t('map.open')}
        onPress={() => router.push(`/merchants/${merchant.id}/map`)}
        className="mb-4 active:opacity-70"
      >
        <View aria-hidden pointerEvents="none" className="h-28 overflow-hidden rounded-xl">
          <AddressMap key={`${merchant.lat},${merchant.lng}`} merchant={merchant} />
        </View>
      </Pressable>
    </RowGroup>
  );
}
