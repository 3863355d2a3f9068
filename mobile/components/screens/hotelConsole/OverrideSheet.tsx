import { type RoomNight, type RoomOverride, roomOverrideSchema } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { MoneyField } from '@/components/ui/form/MoneyField';
import { NumberField } from '@/components/ui/form/NumberField';
import { Sheet } from '@/components/ui/Sheet';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useOverrideRoomNights } from '@/hooks/hotels/useHotels';

interface OverrideSheetProps {
  roomTypeId: string;
  night: RoomNight;
  onClose: () => void;
}

/** Sets the price and room count of `night`, or of a range of nights. */
export function OverrideSheet({ roomTypeId, night: { date, price, roomCount }, onClose }: OverrideSheetProps) {
  const { t } = useTranslation();
  const { id: merchantId, currency } = useConsoleMerchant();
  const overrideNights = useOverrideRoomNights();
  const form = useSchemaForm(roomOverrideSchema, { firstDate: date, lastDate: date, price, roomCount });
  const { control } = form;

  function saveOverride(body: RoomOverride) {
    overrideNights.mutate({ params: { merchantId, roomTypeId }, body }, { onSuccess: onClose });
  }

  return (
    <Sheet title={t('hotelConsole.overrideTitle')} onClose={onClose}>
      <Card>
        <DateTimeField control={control} name="firstDate" label={t('hotelConsole.firstDate')} mode="date" />
        <DateTimeField control={control} name="lastDate" label={t('hotelConsole.lastDate')} mode="date" />
      </Card>
      <MoneyField control={control} name="price" label={t('hotelConsole.price')} currency={currency} />
      <NumberField
        control={control}
        name="roomCount"
        label={t('hotelConsole.roomCount')}
        hint={t('hotelConsole.overrideCountHint')}
      />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label={t('hotelConsole.resetOverride')}
          isDisabled={overrideNights.isPending}
          onPress={form.handleSubmit((override) => saveOverride({ ...override, price: null, roomCount: null }))}
        />
        <Button
          className="flex-1"
          label={t('common.save')}
          isLoading={overrideNights.isPending}
          needsNetwork
          onPress={form.handleSubmit(saveOverride)}
        />
      </View>
    </Sheet>
  );
}
