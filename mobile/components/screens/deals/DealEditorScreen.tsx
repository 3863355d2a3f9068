import {
  addDays,
  type Deal,
  type DealInput,
  dealInputSchema,
  dealKindSchema,
  MAX_DEAL_VALIDITY_DAYS,
  toLocalDate,
} from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoField } from '@/components/media/PhotoField';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { MoneyField } from '@/components/ui/form/MoneyField';
import { NumberField } from '@/components/ui/form/NumberField';
import { StepperField } from '@/components/ui/form/StepperField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { PendingScreen } from '@/components/ui/Screen';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useCreateDeal, useEditedDeal, useUpdateDeal } from '@/hooks/deals/useDeals';
import { getServerTime } from '@/http/serverClock';
import { SaleWindowFields } from './SaleWindowFields';

const DEFAULT_VALIDITY_DAYS = 90;

/** Creates a deal, or edits `deal`. */
export function DealEditorScreen({ deal }: { deal?: Deal }) {
  const { t } = useTranslation();
  const { id: merchantId, currency, timeZone } = useConsoleMerchant();
  const createDeal = useCreateDeal();
  const updateDeal = useUpdateDeal();
  const today = toLocalDate(getServerTime(), timeZone);
  const form = useSchemaForm(
    dealInputSchema,
    deal ?? {
      title: '',
      kind: 'set_meal',
      price: undefined,
      originalPrice: undefined,
      stock: 100,
      perUserLimit: 5,
      validFrom: today,
      validTo: addDays(today, DEFAULT_VALIDITY_DAYS),
      terms: '',
      mediaId: null,
      isListed: true,
    },
  );
  const { control } = form;

  function saveDeal({ stock, ...fields }: DealInput) {
    return deal
      ? updateDeal.mutateAsync({
          params: { merchantId, dealId: deal.id },
          body: { ...fields, stockDelta: stock - deal.stock },
        })
      : createDeal.mutateAsync({ params: { merchantId }, body: { ...fields, stock } });
  }

  return (
    <FormScreen title={t(deal ? 'deals.editor.edit' : 'deals.editor.create')} form={form} onSubmit={saveDeal}>
      <TextField
        control={control}
        name="title"
        label={t('deals.editor.title')}
        placeholder={t('deals.editor.titlePlaceholder')}
      />
      <PhotoField control={control} name="mediaId" label={t('media.optionalPhoto')} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('deals.editor.kind')}
        options={dealKindSchema.options.map((value) => ({ value, label: t(`deals.kinds.${value}`) }))}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <MoneyField control={control} name="price" label={t('deals.editor.price')} currency={currency} />
        </View>
        <View className="flex-1">
          <MoneyField
            control={control}
            name="originalPrice"
            label={t('deals.editor.originalPrice')}
            currency={currency}
          />
        </View>
      </View>
      <NumberField
        control={control}
        name="stock"
        label={t('deals.editor.stock')}
        hint={deal && t('deals.editor.stockHint')}
      />
      <Card>
        <StepperField control={control} name="perUserLimit" label={t('deals.editor.perUserLimit')} min={1} max={100} />
        <DateTimeField control={control} name="validFrom" label={t('deals.editor.validFrom')} mode="date" />
        <DateTimeField
          control={control}
          name="validTo"
          label={t('deals.editor.validTo')}
          mode="date"
          minimumDate={today}
          maximumDate={addDays(today, MAX_DEAL_VALIDITY_DAYS)}
        />
      </Card>
      <TextField
        control={control}
        name="terms"
        label={t('deals.terms')}
        placeholder={t('deals.editor.termsPlaceholder')}
        multiline
      />
      <SaleWindowFields form={form} timeZone={timeZone} />
      <SwitchField
        control={control}
        name="isListed"
        label={t('deals.status.onSale')}
        hint={t('deals.editor.listedHint')}
      />
    </FormScreen>
  );
}

export function EditDealScreen({ dealId }: { dealId: string }) {
  const query = useEditedDeal(dealId);
  return query.data ? <DealEditorScreen deal={query.data} /> : <PendingScreen query={query} />;
}
