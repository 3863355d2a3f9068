import { dishSchema, MAX_REVIEW_DISHES } from '@tandian/contracts';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FieldFrame, type FieldProps } from '@/components/ui/form/FieldFrame';
import { TextField } from '@/components/ui/form/TextField';
import { Sheet } from '@/components/ui/Sheet';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';

const dishNameSchema = dishSchema.pick({ name: true });

function AddDishSheet({ onAdd, onClose }: { onAdd: (name: string) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(dishNameSchema, { name: '' });
  const submitDish = handleSubmit(({ name }) => {
    onAdd(name);
    onClose();
  });
  return (
    <Sheet title={t('reviews.dishes.add')} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('reviews.dishes.name')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitDish()}
      />
      <Button label={t('reviews.dishes.confirm')} onPress={() => void submitDish()} />
    </Sheet>
  );
}

/** The value is an array of dish names, chosen from `suggestions` or typed. */
export function DishesField<Values extends FieldValues, Output>({
  control,
  name,
  suggestions,
  ...frameProps
}: FieldProps<Values, Output> & { suggestions: string[] }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isAdding, setIsAdding] = useState(false);
  const selectedDishes: string[] = field.value;
  const isFull = selectedDishes.length >= MAX_REVIEW_DISHES;

  function setDishSelected(dish: string, isSelected: boolean) {
    const otherDishes = selectedDishes.filter((selectedDish) => selectedDish !== dish);
    field.onChange(isSelected ? [...otherDishes, dish] : otherDishes);
  }

  return (
    <FieldFrame {...frameProps} error={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-2">
        {[...new Set([...suggestions, ...selectedDishes])].map((dish) => {
          const isSelected = selectedDishes.includes(dish);
          return (
            <Chip
              key={dish}
              role="checkbox"
              label={dish}
              isSelected={isSelected}
              isDisabled={isFull && !isSelected}
              onPress={() => setDishSelected(dish, !isSelected)}
            />
          );
        })}
        <Chip
          label={t('reviews.dishes.add')}
          trailingIcon={Plus}
          isDisabled={isFull}
          onPress={() => setIsAdding(true)}
        />
      </View>
      {isAdding && <AddDishSheet onAdd={(dish) => setDishSelected(dish, true)} onClose={() => setIsAdding(false)} />}
    </FieldFrame>
  );
}
