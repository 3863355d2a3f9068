import { formatPlate, type Vehicle } from '@tandian/contracts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useDeleteVehicle, useVehicles, useViolationLookup } from '@/hooks/vehicles/useVehicles';
import { navigateBack } from '@/utils/navigateBack';
import { translateError } from '@/utils/translateError';
import { VehicleCard } from './VehicleCard';
import { ViolationCard } from './ViolationCards';

/** Starts a lookup when it opens, and shows the stored result until a newer one exists. */
function VehicleViolations({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { mutate: lookUpViolations, error, isPending } = useViolationLookup();
  const deleteVehicle = useDeleteVehicle();
  const [isRemoving, setIsRemoving] = useState(false);
  const { plate, engineSuffix, violations } = vehicle;

  useEffect(() => {
    lookUpViolations({ query: { plate, engineSuffix } });
  }, [lookUpViolations, plate, engineSuffix]);

  return (
    <Screen
      title={t('lifeTools.violations')}
      headerRight={
        <IconButton
          icon={Trash2}
          label={t('common.remove', { name: formatPlate(plate) })}
          isDisabled={deleteVehicle.isPending}
          onPress={() => setIsRemoving(true)}
        />
      }
      footer={
        <Button
          icon={RefreshCw}
          label={t('vehicles.checkAgain')}
          isLoading={isPending}
          needsNetwork
          onPress={() => lookUpViolations({ query: { plate, engineSuffix } })}
        />
      }
    >
      {error && <Notice tone="danger" message={translateError(error)} />}
      <VehicleCard vehicle={vehicle} />
      {violations === null && !error && <Skeleton rowCount={1} />}
      {violations?.length === 0 && <EmptyState icon={CircleCheck} title={t('vehicles.noViolations')} />}
      {violations?.map((violation, index) => (
        <ViolationCard key={index} violation={violation} />
      ))}
      {isRemoving && (
        <ConfirmSheet
          title={t('vehicles.removeTitle')}
          message={t('vehicles.removeMessage')}
          confirmLabel={t('vehicles.remove')}
          onConfirm={() => deleteVehicle.mutate({ params: { vehicleId: vehicle.id } }, { onSuccess: navigateBack })}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Screen>
  );
}

export function VehicleScreen({ vehicleId }: { vehicleId: string }) {
  const query = useVehicles();
  const vehicle = query.data?.items.find(({ id }) => id === vehicleId);
  if (vehicle) {
    return <VehicleViolations vehicle={vehicle} />;
  }
  return query.isSuccess && !query.isFetching ? <NotFoundScreen /> : <PendingScreen query={query} />;
}
