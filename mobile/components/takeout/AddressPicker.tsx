import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { RadioRow } from '@/components/ui/RadioRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useAddresses, useDeliveryAddress } from '@/hooks/takeout/useAddresses';
import { selectDeliveryAddress } from '@/stores/cartStore';
import { joinDetails } from '@/utils/joinDetails';

/** A row that shows the delivery address, and opens a sheet to choose or add another. */
export function AddressPicker() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const addresses = useAddresses().data?.items ?? [];
  const address = useDeliveryAddress();

  function addAddress() {
    setIsOpen(false);
    router.push('/addresses/new');
  }

  function selectAddress(addressId: string) {
    setIsOpen(false);
    selectDeliveryAddress(addressId);
  }

  if (!address) {
    return <Row icon={MapPin} title={t('addresses.add')} onPress={addAddress} />;
  }
  return (
    <>
      <Row
        icon={MapPin}
        title={address.text}
        subtitle={joinDetails(address.contactName, address.contactPhone)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('addresses.choose')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {addresses.map(({ id, text, contactName, contactPhone }) => (
              <RadioRow
                key={id}
                title={text}
                subtitle={joinDetails(contactName, contactPhone)}
                isSelected={id === address.id}
                onPress={() => selectAddress(id)}
              />
            ))}
          </RowGroup>
          <Button variant="secondary" icon={Plus} label={t('addresses.add')} onPress={addAddress} />
        </Sheet>
      )}
    </>
  );
}
