import { MAX_PARTY_SIZE } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Stepper } from '@/components/ui/Stepper';

export function PartySizeRow({ value, onChange }: { value: number; onChange: (partySize: number) => void }) {
  const { t } = useTranslation();
  const label = t('bookings.partySize');
  return (
    <RowGroup>
      <Row
        title={label}
        trailing={
          <View className="py-2">
            <Stepper label={label} value={value} min={1} max={MAX_PARTY_SIZE} onChange={onChange} />
          </View>
        }
      />
    </RowGroup>
  );
}
