import { productCategorySchema, productInputSchema } from '@tandian/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/ui/form/ChoiceField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useCreateProduct } from '@/hooks/products/useProducts';

export function NewProductScreen() {
  const { t } = useTranslation();
  const createProduct = useCreateProduct();
  const form = useSchemaForm(productInputSchema, { brand: '', name: '', category: 'skincare' });
  const { control } = form;
  return (
    <FormScreen
      title={t('products.add')}
      form={form}
      submitLabel={t('products.continue')}
      onSubmit={(body) => createProduct.mutateAsync({ body })}
      onSaved={({ id }) => router.replace(`/products/${id}/review`)}
    >
      <TextField control={control} name="brand" label={t('products.brand')} />
      <TextField control={control} name="name" label={t('products.name')} hint={t('products.nameHint')} />
      <ChoiceField
        control={control}
        name="category"
        label={t('products.category')}
        options={productCategorySchema.options.map((value) => ({ value, label: t(`products.categories.${value}`) }))}
      />
      <Notice message={t('products.listingNote')} />
    </FormScreen>
  );
}
