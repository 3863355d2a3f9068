import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { MerchantCard } from '@/components/merchant/MerchantCard';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useSavedMerchants } from '@/hooks/saves/useSaves';

export function SavedMerchantsScreen() {
  const { t } = useTranslation();
  const merchants = useSavedMerchants();
  return (
    <ScreenFrame title={t('saves.title')}>
      <PagedList
        query={merchants}
        renderItem={(merchant) => <MerchantCard merchant={merchant} />}
        empty={{ icon: Bookmark, title: t('saves.empty'), message: t('saves.emptyHint') }}
      />
    </ScreenFrame>
  );
}
