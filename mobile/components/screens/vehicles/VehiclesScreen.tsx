import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useVehicles } from '@/hooks/vehicles/useVehicles';
import { VehicleCard } from './VehicleCard';

export function VehiclesScreen() {
  const { t } = useTranslation();
  const query = useVehicles();
  return (
    <Screen
      title={t('lifeTools.violations')}
      query={query}
      footer={<Button icon={Plus} label={t('vehicles.add')} onPress={() => router.push('/vehicles/new')} />}
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={Car} title={t('vehicles.empty')} message={t('vehicles.emptyHint')} />
          ) : (
            items.map((vehicle) => (
              <VehicleCard key={vehicle.id} vehicle={vehicle} onPress={() => router.push(`/vehicles/${vehicle.id}`)} />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
