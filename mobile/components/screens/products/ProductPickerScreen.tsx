import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';
import { useProducts } from '@/hooks/products/useProducts';
import { ProductCard } from './ProductSummary';

/** The first step of a review: find the product, or add it. */
export function ProductPickerScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useProducts({ query: searchText });
  return (
    <Screen
      title={t('products.pickTitle')}
      query={query}
      footer={
        <Button
          variant="secondary"
          icon={Plus}
          label={t('products.add')}
          onPress={() => router.replace('/products/new')}
        />
      }
    >
      <SearchInput label={t('products.search')} onSubmit={setSearchText} />
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={CATEGORY_ICONS.cosmetics}
              title={t('products.noMatch')}
              message={t('products.noMatchHint')}
            />
          ) : (
            items.map((product) => (
              <ProductCard
                key={product.id}
                product={product}
                onPress={() => router.replace(`/products/${product.id}/review`)}
              />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
