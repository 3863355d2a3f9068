import { View } from 'react-native';
import { useFormatters } from '@/hooks/app/useFormatters';
import { Text } from './Text';

interface PriceProps {
  amount: number;
  currency: string;
  originalAmount?: number;
  variant?: 'title' | 'section' | 'item';
}

export function Price({ amount, currency, originalAmount = amount, variant = 'section' }: PriceProps) {
  const { formatPrice } = useFormatters();
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      <Text variant={variant} weight="bold" tone="accent">
        {formatPrice(amount, currency)}
      </Text>
      {originalAmount > amount && (
        <Text variant="caption" className="line-through">
          {formatPrice(originalAmount, currency)}
        </Text>
      )}
    </View>
  );
}
