import { MAX_VARIANT_COUNT, type MenuItemInput } from '@tandian/contracts';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { MoneyField } from '@/components/ui/form/MoneyField';
import { TextField } from '@/components/ui/form/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';

/** The price of an item, or the name and price of each of its variants. */
export function VariantFields({ control }: { control: Control<MenuItemInput> }) {
  const { t } = useTranslation();
  const { currency } = useConsoleMerchant();
  const { fields, append, remove } = useFieldArray({ control, name: 'variants' });
  const firstPrice = useWatch({ control, name: 'variants.0.price' });
  const hasVariants = fields.length > 1;
  return (
    <>
      {fields.map((field, index) => {
        const label = t('takeoutConsole.variant', { position: index + 1 });
        return (
          <View key={field.id} className="flex-row gap-2">
            {(hasVariants || field.name !== '') && (
              <View className="flex-1">
                <TextField control={control} name={`variants.${index}.name`} label={label} />
              </View>
            )}
            <View className="flex-1">
              <MoneyField
                control={control}
                name={`variants.${index}.price`}
                label={t('takeoutConsole.price')}
                currency={currency}
              />
            </View>
            {hasVariants && (
              <View className="pt-8">
                <IconButton icon={X} label={t('common.remove', { name: label })} onPress={() => remove(index)} />
              </View>
            )}
          </View>
        );
      })}
      <Button
        size="small"
        variant="secondary"
        icon={Plus}
        label={t('takeoutConsole.addVariant')}
        isDisabled={fields.length >= MAX_VARIANT_COUNT}
        onPress={() => append({ name: '', price: firstPrice })}
      />
    </>
  );
}
