import { type Dish, MAX_DISH_COUNT } from '@tandian/contracts';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/media/PhotoField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/form/TextField';
import { Section } from '@/components/ui/Section';

export function DishFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<{ dishes: Dish[] }>();
  const { fields, append, remove } = useFieldArray({ control, name: 'dishes' });
  return (
    <Section title={t('merchantProfile.dishes')}>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField control={control} name={`dishes.${index}.name`} label={t('merchantProfile.dishName')} />
          <PhotoField control={control} name={`dishes.${index}.mediaId`} label={t('merchantProfile.dishPhoto')} />
          <Button
            size="small"
            variant="danger"
            className="self-start"
            label={t('merchantProfile.removeDish')}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {fields.length < MAX_DISH_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('merchantProfile.addDish')}
          onPress={() => append({ name: '', mediaId: null })}
        />
      )}
    </Section>
  );
}
