import { type Address, type AddressInput, addressInputSchema } from '@tandian/contracts';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { PinPicker } from '@/components/map/PinPicker';
import { DeleteButton } from '@/components/ui/form/DeleteButton';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { PendingScreen } from '@/components/ui/Screen';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useOrigin } from '@/hooks/cities/useOrigin';
import { useAddressMutations, useEditedAddresses } from '@/hooks/takeout/useAddresses';

/** Creates an address, or edits `address`. */
export function AddressEditorScreen({ address }: { address?: Address }) {
  const { t } = useTranslation();
  const { origin } = useOrigin();
  const { createAddress, updateAddress, deleteAddress } = useAddressMutations();
  const form = useSchemaForm(
    addressInputSchema,
    address ?? { text: '', contactName: '', contactPhone: '', pin: origin },
  );
  const { control } = form;
  const { field: pinField } = useController({ control, name: 'pin' });

  function saveAddress(body: AddressInput) {
    return address
      ? updateAddress.mutateAsync({ params: { addressId: address.id }, body })
      : createAddress.mutateAsync({ body });
  }

  return (
    <FormScreen title={t(address ? 'addresses.edit' : 'addresses.create')} form={form} onSubmit={saveAddress}>
      <PinPicker value={pinField.value} onChange={pinField.onChange} />
      <TextField
        control={control}
        name="text"
        label={t('addresses.text')}
        placeholder={t('addresses.textPlaceholder')}
        autoComplete="street-address"
      />
      <TextField control={control} name="contactName" label={t('addresses.contactName')} autoComplete="name" />
      <TextField
        control={control}
        name="contactPhone"
        label={t('addresses.contactPhone')}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      {address && (
        <DeleteButton
          form={form}
          name={address.text}
          message={t('addresses.deleteMessage')}
          isLoading={deleteAddress.isPending}
          onDelete={(options) => deleteAddress.mutate({ params: { addressId: address.id } }, options)}
        />
      )}
    </FormScreen>
  );
}

export function EditAddressScreen({ addressId }: { addressId: string }) {
  const query = useEditedAddresses();
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  const address = query.data.items.find(({ id }) => id === addressId);
  return address ? <AddressEditorScreen address={address} /> : <NotFoundScreen />;
}
