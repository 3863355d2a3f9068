import { computeScanDiscount, parseAmount, type Promotions, promotionsSchema } from '@tandian/contracts';
import Tag from 'lucide-react-native/icons/tag';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { MoneyField } from '@/components/ui/form/MoneyField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { PendingScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useEditedPromotions, useUpdatePromotions } from '@/hooks/scanPay/useScanPay';

const PREVIEW_BILL = 10_000;

/** A percentage has two decimal places, like an amount of yuan. */
function parseBasisPoints(text: string): number | null {
  return text.trim() === '' ? null : (parseAmount(text.replace(/[%％]/, ''), 'CNY') ?? NaN);
}

function PromotionsForm({ promotions }: { promotions: Promotions }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { id: merchantId, currency, services } = useConsoleMerchant();
  const updatePromotions = useUpdatePromotions();
  const form = useSchemaForm(promotionsSchema, promotions);
  const { control } = form;
  const basisPoints =
    promotionsSchema.shape.scanDiscountBasisPoints.safeParse(useWatch({ control, name: 'scanDiscountBasisPoints' }))
      .data ?? 0;
  const previewTotal = PREVIEW_BILL - computeScanDiscount(PREVIEW_BILL, basisPoints);
  return (
    <FormScreen
      title={t('merchantConsole.tools.promotions')}
      form={form}
      onSubmit={(body) => updatePromotions.mutateAsync({ params: { merchantId }, body })}
    >
      {services.includes('scan_pay') && (
        <Section title={t('merchantConsole.services.scan_pay')}>
          <TextField
            control={control}
            name="scanDiscountBasisPoints"
            label={t('promotions.scanDiscount')}
            hint={t('promotions.emptyForNone')}
            keyboardType="decimal-pad"
            defaultValue={basisPoints > 0 ? String(basisPoints / 100) : ''}
            parseText={parseBasisPoints}
            describeError={() => t('promotions.percentageRange')}
          />
          <Notice
            icon={Tag}
            message={t('promotions.preview', {
              bill: formatPrice(PREVIEW_BILL, currency),
              total: formatPrice(previewTotal, currency),
            })}
          />
        </Section>
      )}
      {services.includes('takeout') && (
        <Section title={t('merchantConsole.services.takeout')}>
          <SwitchField
            control={control}
            name="isSecondHalfPrice"
            label={t('promotions.secondHalfPrice')}
            hint={t('promotions.secondHalfPriceHint')}
          />
          <MoneyField
            control={control}
            name="freeDeliveryMinSubtotal"
            label={t('promotions.freeDeliveryFrom')}
            hint={t('promotions.emptyForNone')}
            currency={currency}
          />
        </Section>
      )}
    </FormScreen>
  );
}

export function PromotionsScreen() {
  const query = useEditedPromotions(useConsoleMerchant().id);
  return query.data ? <PromotionsForm promotions={query.data} /> : <PendingScreen query={query} />;
}
