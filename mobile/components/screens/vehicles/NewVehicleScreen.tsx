import { vehicleInputSchema } from '@tandian/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useSaveVehicle } from '@/hooks/vehicles/useVehicles';

export function NewVehicleScreen() {
  const { t } = useTranslation();
  const saveVehicle = useSaveVehicle();
  const form = useSchemaForm(vehicleInputSchema, { plate: '', engineSuffix: '' });
  return (
    <FormScreen
      title={t('vehicles.add')}
      form={form}
      submitLabel={t('vehicles.submit')}
      onSubmit={(body) => saveVehicle.mutateAsync({ body })}
      onSaved={({ id }) => router.replace(`/vehicles/${id}`)}
    >
      <TextField
        control={form.control}
        name="plate"
        label={t('vehicles.plate')}
        placeholder={t('vehicles.plateExample')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={form.control}
        name="engineSuffix"
        label={t('vehicles.engineSuffix')}
        hint={t('vehicles.engineSuffixHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Notice message={t('vehicles.privacy')} />
    </FormScreen>
  );
}
