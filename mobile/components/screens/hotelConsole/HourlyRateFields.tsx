import { type HourlyRate, MAX_HOURLY_DURATION_HOURS, type RoomTypeInput } from '@tandian/contracts';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { MoneyField } from '@/components/ui/form/MoneyField';
import { NumberField } from '@/components/ui/form/NumberField';
import { StepperField } from '@/components/ui/form/StepperField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';

const DEFAULT_RATE: HourlyRate = {
  price: 10_000,
  roomCount: 1,
  durationHours: 3,
  windowStart: '10:00',
  windowEnd: '18:00',
};

export function HourlyRateFields({ form }: { form: UseFormReturn<RoomTypeInput> }) {
  const { t } = useTranslation();
  const { currency } = useConsoleMerchant();
  const { control } = form;
  const isEnabled = useWatch({ control, name: 'hourlyRate' }) !== null;
  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('hotelConsole.sellHourly')}
          value={isEnabled}
          onChange={(isOn) => form.setValue('hourlyRate', isOn ? DEFAULT_RATE : null, { shouldDirty: true })}
        />
      </RowGroup>
      {isEnabled && (
        <Card>
          <MoneyField
            control={control}
            name="hourlyRate.price"
            label={t('hotelConsole.hourlyPrice')}
            currency={currency}
          />
          <NumberField
            control={control}
            name="hourlyRate.roomCount"
            label={t('hotelConsole.hourlyRoomCount')}
            hint={t('hotelConsole.hourlyRoomCountHint')}
          />
          <StepperField
            control={control}
            name="hourlyRate.durationHours"
            label={t('hotelConsole.durationHours')}
            min={1}
            max={MAX_HOURLY_DURATION_HOURS}
          />
          <DateTimeField
            control={control}
            name="hourlyRate.windowStart"
            label={t('hotelConsole.windowStart')}
            mode="time"
          />
          <DateTimeField
            control={control}
            name="hourlyRate.windowEnd"
            label={t('hotelConsole.windowEnd')}
            mode="time"
          />
        </Card>
      )}
    </>
  );
}
