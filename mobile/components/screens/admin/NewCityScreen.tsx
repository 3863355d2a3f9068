import { cityInputSchema } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from '@/components/ui/form/CodeField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { NumberField } from '@/components/ui/form/NumberField';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { useCreateCity } from '@/hooks/admin/useAdministration';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useCity } from '@/hooks/cities/useCities';
import { showToast } from '@/stores/toastStore';
import { navigateBack } from '@/utils/navigateBack';
import { TimeZoneField } from './TimeZoneField';

export function NewCityScreen() {
  const { t } = useTranslation();
  const { countryCode, currency, timeZone } = useCity();
  const createCity = useCreateCity();
  const form = useSchemaForm(cityInputSchema, {
    name: '',
    nameZh: '',
    id: undefined,
    lat: undefined,
    lng: undefined,
    countryCode,
    currency,
    timeZone,
  });
  const { control } = form;

  function handleSaved() {
    showToast(t('admin.city.added'));
    navigateBack();
  }

  return (
    <FormScreen
      title={t('admin.tools.new-city')}
      form={form}
      onSubmit={(body) => createCity.mutateAsync({ body })}
      onSaved={handleSaved}
    >
      <Notice message={t('admin.city.hint')} />
      <TextField control={control} name="name" label={t('admin.city.name')} />
      <TextField control={control} name="nameZh" label={t('admin.city.nameZh')} />
      <NumberField control={control} name="id" label={t('admin.city.geonamesNumber')} />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <NumberField
            control={control}
            name="lat"
            label={t('admin.city.lat')}
            keyboardType="numbers-and-punctuation"
          />
        </View>
        <View className="flex-1">
          <NumberField
            control={control}
            name="lng"
            label={t('admin.city.lng')}
            keyboardType="numbers-and-punctuation"
          />
        </View>
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <CodeField control={control} name="countryCode" label={t('admin.city.countryCode')} />
        </View>
        <View className="flex-1">
          <CodeField control={control} name="currency" label={t('admin.city.currency')} />
        </View>
      </View>
      <TimeZoneField control={control} name="timeZone" label={t('admin.city.timeZone')} />
    </FormScreen>
  );
}
