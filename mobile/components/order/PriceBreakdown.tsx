import type { OrderAmounts } from '@tandian/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { Text, type TextProps } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';

interface AmountLineProps extends Pick<TextProps, 'weight' | 'tone'> {
  label: string;
  amount: number;
  currency: string;
}

export function AmountLine({ label, amount, currency, weight, tone }: AmountLineProps) {
  const { formatExactPrice } = useFormatters();
  return (
    <View className="flex-row justify-between gap-3">
      <Text weight={weight} className="flex-1">
        {label}
      </Text>
      <Text weight={weight} tone={tone}>
        {formatExactPrice(amount, currency)}
      </Text>
    </View>
  );
}

/** `redPacketLine` replaces the plain line of the red packet. */
export function PriceBreakdown({ amounts, redPacketLine }: { amounts: OrderAmounts; redPacketLine?: ReactNode }) {
  const { t } = useTranslation();
  const { currency, subtotal, deliveryFee, redPacketAmount, total } = amounts;
  const discount = amounts.discount - redPacketAmount;
  return (
    <>
      <AmountLine label={t('checkout.subtotal')} amount={subtotal} currency={currency} />
      {deliveryFee > 0 && <AmountLine label={t('checkout.deliveryFee')} amount={deliveryFee} currency={currency} />}
      {discount > 0 && (
        <AmountLine label={t('checkout.discount')} amount={-discount} currency={currency} tone="accent" />
      )}
      {redPacketLine ||
        (redPacketAmount > 0 && (
          <AmountLine label={t('redPackets.name')} amount={-redPacketAmount} currency={currency} tone="accent" />
        ))}
      <Divider />
      <AmountLine label={t('checkout.total')} amount={total} currency={currency} weight="bold" />
    </>
  );
}
