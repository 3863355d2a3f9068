import { addMinutes, type DealInput, type dealInputSchema, MINUTES_PER_DAY } from '@tandian/contracts';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { InstantField } from '@/components/ui/form/InstantField';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getServerTime } from '@/http/serverClock';

export function SaleWindowFields({
  form,
  timeZone,
}: {
  form: UseFormReturn<z.input<typeof dealInputSchema>, unknown, DealInput>;
  timeZone: string;
}) {
  const { t } = useTranslation();
  const { control } = form;
  const [saleStartsAt, saleEndsAt] = useWatch({ control, name: ['saleStartsAt', 'saleEndsAt'] });

  function setTimeLimited(isTimeLimited: boolean) {
    const now = getServerTime();
    form.setValue('saleStartsAt', isTimeLimited ? now.toISOString() : null, { shouldDirty: true });
    form.setValue('saleEndsAt', isTimeLimited ? addMinutes(now, MINUTES_PER_DAY).toISOString() : null, {
      shouldDirty: true,
    });
  }

  return (
    <RowGroup>
      <SwitchRow
        title={t('deals.editor.timeLimited')}
        subtitle={t('deals.editor.timeLimitedHint')}
        value={Boolean(saleStartsAt ?? saleEndsAt)}
        onChange={setTimeLimited}
      />
      {saleStartsAt ? (
        <View className="pb-3">
          <InstantField
            control={control}
            name="saleStartsAt"
            label={t('campaigns.editor.startsAt')}
            timeZone={timeZone}
          />
        </View>
      ) : null}
      {saleEndsAt ? (
        <View className="pb-3">
          <InstantField control={control} name="saleEndsAt" label={t('campaigns.editor.endsAt')} timeZone={timeZone} />
        </View>
      ) : null}
    </RowGroup>
  );
}
