import type { Vehicle } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { Plate } from './Plate';
import { ViolationTotals } from './ViolationCards';

export function VehicleCard({
  vehicle: { plate, violations, checkedAt },
  onPress,
}: {
  vehicle: Vehicle;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Card onPress={onPress}>
      <Plate plate={plate} />
      {violations && <ViolationTotals violations={violations} />}
      <Text variant="caption">
        {checkedAt ? t('vehicles.checkedAt', { time: formatDateTime(checkedAt) }) : t('vehicles.notChecked')}
      </Text>
    </Card>
  );
}
