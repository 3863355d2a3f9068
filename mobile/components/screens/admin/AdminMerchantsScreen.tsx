import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MerchantCard } from '@/components/merchant/MerchantCard';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SearchInput } from '@/components/ui/SearchInput';
import { TextButton } from '@/components/ui/TextButton';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCity } from '@/hooks/cities/useCities';
import { useMerchantMatches } from '@/hooks/merchants/useMerchants';

export function AdminMerchantsScreen() {
  const { t } = useTranslation();
  const { getCityName } = useFormatters();
  const city = useCity();
  const [searchText, setSearchText] = useState('');
  const merchants = useMerchantMatches(city.id, searchText);
  return (
    <ScreenFrame
      title={t('admin.tools.merchants')}
      headerRight={<TextButton label={getCityName(city)} tone="foreground" onPress={() => router.push('/cities')} />}
      footer={
        <Button icon={Plus} label={t('admin.merchants.create')} onPress={() => router.push('/admin/merchants/new')} />
      }
    >
      <View className="px-4 py-2">
        <SearchInput label={t('search.label')} onSubmit={setSearchText} />
      </View>
      <PagedList
        query={merchants}
        empty={{ icon: Store, title: t('merchant.noMatch') }}
        renderItem={(merchant) => (
          <MerchantCard
            merchant={{ ...merchant, distanceMeters: null }}
            onPress={() => router.push(`/admin/merchants/${merchant.id}`)}
          />
        )}
      />
    </ScreenFrame>
  );
}
