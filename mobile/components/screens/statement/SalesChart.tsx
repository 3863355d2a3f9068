import type { Statement } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';

/** One bar for each day's sales. */
export function SalesChart({ statement: { days, currency } }: { statement: Statement }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const highestSales = Math.max(0, ...days.map((day) => day.salesEarned));
  return (
    <View className="gap-2">
      <View accessible role="img" aria-label={t('statement.chart')} className="h-28 flex-row items-end gap-[3px]">
        {days.map(({ date, salesEarned }) =>
          salesEarned > 0 ? (
            <View
              key={date}
              className="min-h-0.5 flex-1 rounded-t bg-foreground"
              style={{ height: `${(100 * salesEarned) / highestSales}%` }}
            />
          ) : (
            <View key={date} className="h-0.5 flex-1 bg-border" />
          ),
        )}
      </View>
      <Text variant="caption">{t('statement.bestDay', { amount: formatPrice(highestSales, currency) })}</Text>
    </View>
  );
}
