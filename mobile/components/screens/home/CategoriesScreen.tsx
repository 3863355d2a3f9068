import { categoryIdSchema } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { IconGrid } from '@/components/ui/IconGrid';
import { Screen } from '@/components/ui/Screen';
import { useCategoryItem } from './useCategoryItem';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const toCategoryItem = useCategoryItem();
  return (
    <Screen title={t('home.categoriesTitle')}>
      <IconGrid columnCount={4} items={categoryIdSchema.options.map(toCategoryItem)} />
    </Screen>
  );
}
