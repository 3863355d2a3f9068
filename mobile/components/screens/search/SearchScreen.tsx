import { CATEGORY_NAMES, type CategoryId } from '@tandian/contracts';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OriginNotice } from '@/components/city/OriginNotice';
import { MerchantCard } from '@/components/merchant/MerchantCard';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SearchInput } from '@/components/ui/SearchInput';
import { useLocale } from '@/hooks/app/useLocale';
import { useOrigin } from '@/hooks/cities/useOrigin';
import { useMerchantSearch } from '@/hooks/search/useSearch';

export function SearchScreen({ categoryId }: { categoryId?: CategoryId }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { isUserPosition } = useOrigin();
  const [query, setQuery] = useState('');
  const merchants = useMerchantSearch({ query, categoryId, sort: isUserPosition ? 'distance' : 'rating' });
  return (
    <ScreenFrame title={categoryId && CATEGORY_NAMES[categoryId][locale]}>
      <View className="px-4 py-2">
        <SearchInput label={t('search.label')} placeholder={t('search.placeholder')} onSubmit={setQuery} />
      </View>
      <PagedList
        query={merchants}
        header={!isUserPosition && <OriginNotice />}
        renderItem={(merchant) => <MerchantCard merchant={merchant} />}
        empty={{ icon: SearchX, title: t('search.noMatch') }}
      />
    </ScreenFrame>
  );
}
