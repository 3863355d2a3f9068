import { type ProductCategory, productCategorySchema } from '@tandian/contracts';
import { router } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PublishedReviewCard } from '@/components/review/PublishedReviewCard';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/FilterChips';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SearchInput } from '@/components/ui/SearchInput';
import { Section } from '@/components/ui/Section';
import { useProductReviews, useProducts } from '@/hooks/products/useProducts';
import { ProductCard } from './ProductSummary';

export function CosmeticsScreen() {
  const { t } = useTranslation();
  const [category, setCategory] = useState<ProductCategory>();
  const [searchText, setSearchText] = useState('');
  const products = useProducts({ query: searchText, category }).data?.items;
  const reviews = useProductReviews({ category });
  return (
    <ScreenFrame
      title={t('products.title')}
      footer={<Button icon={Pencil} label={t('products.reviewProduct')} onPress={() => router.push('/products')} />}
    >
      <PagedList
        query={reviews}
        renderItem={(review) => <PublishedReviewCard review={review} showsSubject />}
        empty={{ icon: MessageSquare, title: t('merchant.noReviews'), message: t('products.emptyHint') }}
        header={
          <>
            <SearchInput label={t('products.search')} onSubmit={setSearchText} />
            <FilterChips
              allLabel={t('products.allCategories')}
              options={productCategorySchema.options.map((value) => ({
                value,
                label: t(`products.categories.${value}`),
              }))}
              value={category}
              onChange={setCategory}
            />
            {searchText !== '' && products?.length === 0 && <Notice message={t('products.noMatch')} />}
            {products && products.length > 0 && (
              <HorizontalScroll>
                {products.map((product) => (
                  <View key={product.id} className="w-[300px]">
                    <ProductCard product={product} onPress={() => router.push(`/products/${product.id}`)} />
                  </View>
                ))}
              </HorizontalScroll>
            )}
            <Section title={t('products.feedHeading')} accent={t('products.feedHeadingAccent')} />
          </>
        }
      />
    </ScreenFrame>
  );
}
