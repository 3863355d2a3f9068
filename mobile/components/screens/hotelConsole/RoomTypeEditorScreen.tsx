import { type RoomType, type RoomTypeInput, roomTypeInputSchema } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { PhotoField } from '@/components/media/PhotoField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { MoneyField } from '@/components/ui/form/MoneyField';
import { NumberField } from '@/components/ui/form/NumberField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { PendingScreen } from '@/components/ui/Screen';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useEditedRoomTypes, useRoomTypeMutations } from '@/hooks/hotels/useHotels';
import { HourlyRateFields } from './HourlyRateFields';

/** Creates a room type, or edits `roomType`. */
export function RoomTypeEditorScreen({ roomType }: { roomType?: RoomType }) {
  const { t } = useTranslation();
  const { id: merchantId, currency } = useConsoleMerchant();
  const { createRoomType, updateRoomType } = useRoomTypeMutations();
  const form = useSchemaForm(
    roomTypeInputSchema,
    roomType ?? { name: '', description: '', mediaId: null, hourlyRate: null, isListed: true },
  );
  const { control } = form;

  function saveRoomType(body: RoomTypeInput) {
    return roomType
      ? updateRoomType.mutateAsync({ params: { merchantId, roomTypeId: roomType.id }, body })
      : createRoomType.mutateAsync({ params: { merchantId }, body });
  }

  return (
    <FormScreen title={roomType?.name ?? t('hotelConsole.create')} form={form} onSubmit={saveRoomType}>
      <TextField control={control} name="name" label={t('hotelConsole.name')} />
      <TextField
        control={control}
        name="description"
        label={t('hotelConsole.description')}
        placeholder={t('hotelConsole.descriptionPlaceholder')}
      />
      <PhotoField control={control} name="mediaId" label={t('media.optionalPhoto')} />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <MoneyField control={control} name="price" label={t('hotelConsole.price')} currency={currency} />
        </View>
        <View className="flex-1">
          <NumberField control={control} name="roomCount" label={t('hotelConsole.roomCount')} />
        </View>
      </View>
      <HourlyRateFields form={form} />
      <SwitchField
        control={control}
        name="isListed"
        label={t('hotelConsole.listed')}
        hint={t('hotelConsole.listedHint')}
      />
    </FormScreen>
  );
}

export function EditRoomTypeScreen({ roomTypeId }: { roomTypeId: string }) {
  const query = useEditedRoomTypes(useConsoleMerchant().id);
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  const roomType = query.data.items.find(({ id }) => id === roomTypeId);
  return roomType ? <RoomTypeEditorScreen roomType={roomType} /> : <NotFoundScreen />;
}
