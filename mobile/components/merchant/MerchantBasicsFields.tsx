import {
  CATEGORY_NAMES,
  type CategoryId,
  categoryIdSchema,
  type Coordinates,
  type NewMerchant,
} from '@tandian/contracts';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PinPicker } from '@/components/map/PinPicker';
import { Chip } from '@/components/ui/Chip';
import { FieldFrame } from '@/components/ui/form/FieldFrame';
import { TextField } from '@/components/ui/form/TextField';
import { useLocale } from '@/hooks/app/useLocale';
import { useCity } from '@/hooks/cities/useCities';
import { useOrigin } from '@/hooks/cities/useOrigin';

/** A blank merchant in the chosen city, pinned at the user's position. */
export function useBlankMerchant(): NewMerchant {
  const { origin } = useOrigin();
  return { ...origin, cityId: useCity().id, name: '', nameEn: '', categoryIds: [], address: '', district: '' };
}

/** The fields of `merchantBasicsSchema`, for the form of the enclosing `FormProvider`. */
export function MerchantBasicsFields() {
  const { t } = useTranslation();
  const locale = useLocale();
  const { control, setValue } = useFormContext<NewMerchant>();
  const {
    field: { value: categoryIds, onChange: setCategoryIds },
    fieldState,
  } = useController({ control, name: 'categoryIds' });
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });

  function toggleCategory(categoryId: CategoryId) {
    setCategoryIds(
      categoryIds.includes(categoryId) ? categoryIds.filter((id) => id !== categoryId) : [...categoryIds, categoryId],
    );
  }

  function movePin(position: Coordinates) {
    setValue('lat', position.lat, { shouldDirty: true });
    setValue('lng', position.lng, { shouldDirty: true });
  }

  return (
    <>
      <TextField control={control} name="name" label={t('merchantProfile.name')} />
      <TextField control={control} name="nameEn" label={t('merchantProfile.nameEn')} />
      <FieldFrame label={t('merchantProfile.categories')} error={fieldState.error?.message}>
        <View className="flex-row flex-wrap gap-2">
          {categoryIdSchema.options.map((categoryId) => (
            <Chip
              key={categoryId}
              role="checkbox"
              label={CATEGORY_NAMES[categoryId][locale]}
              isSelected={categoryIds.includes(categoryId)}
              onPress={() => toggleCategory(categoryId)}
            />
          ))}
        </View>
      </FieldFrame>
      <TextField control={control} name="address" label={t('merchantProfile.address')} />
      <TextField control={control} name="district" label={t('merchantProfile.district')} />
      <PinPicker value={{ lat, lng }} onChange={movePin} />
    </>
  );
}
