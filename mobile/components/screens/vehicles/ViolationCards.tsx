import { sumAmounts, type Violation } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { joinDetails } from '@/utils/joinDetails';

const FINE_CURRENCY = 'CNY';
/** The source covers mainland China only. */
const VIOLATION_TIME_ZONE = 'Asia/Shanghai';

function getFineInMinorUnits({ fine }: Violation): number {
  return Math.round(fine * 100);
}

/** Totals of the records that are not handled yet. */
export function ViolationTotals({ violations }: { violations: Violation[] }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const unhandled = violations.filter((violation) => !violation.handled);
  const totals = [
    { label: t('vehicles.totals.count'), value: unhandled.length },
    {
      label: t('vehicles.totals.fines'),
      value: formatPrice(sumAmounts(unhandled.map(getFineInMinorUnits)), FINE_CURRENCY),
    },
    { label: t('vehicles.totals.points'), value: sumAmounts(unhandled.map((violation) => violation.points)) },
  ];
  return (
    <View className="flex-row gap-2">
      {totals.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="flex-1 rounded-xl bg-surface-muted p-3"
        >
          <Text variant="section">{value}</Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

export function ViolationCard({ violation }: { violation: Violation }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPrice } = useFormatters();
  return (
    <Card className="gap-1">
      <View className="flex-row items-start gap-2">
        <Text variant="item" className="flex-1">
          {violation.reason}
        </Text>
        {violation.handled ? (
          <Badge tone="success" label={t('vehicles.handled')} />
        ) : (
          <Badge tone="warning" label={t('vehicles.unhandled')} />
        )}
      </View>
      <Text>{violation.place}</Text>
      <Text variant="caption">{formatDateTime(violation.time, VIOLATION_TIME_ZONE)}</Text>
      <Text weight="semibold" className="pt-1">
        {joinDetails(
          t('vehicles.fine', { amount: formatPrice(getFineInMinorUnits(violation), FINE_CURRENCY) }),
          t('vehicles.points', { count: violation.points }),
        )}
      </Text>
    </Card>
  );
}
