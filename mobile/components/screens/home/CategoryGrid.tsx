import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { IconGrid } from '@/components/ui/IconGrid';
import { useCategoryItem } from './useCategoryItem';

const FEATURED_CATEGORY_IDS = ['food', 'cafe', 'hotel', 'film', 'hair', 'karaoke', 'family', 'wedding'] as const;

export function CategoryGrid() {
  const { t } = useTranslation();
  const toCategoryItem = useCategoryItem();
  const lifeToolsItem = { label: t('home.lifeTools'), icon: Car, onPress: () => router.push('/life-tools') };
  const allItem = { label: t('home.allCategories'), icon: LayoutGrid, onPress: () => router.push('/categories') };
  return <IconGrid columnCount={5} items={[...FEATURED_CATEGORY_IDS.map(toCategoryItem), lifeToolsItem, allItem]} />;
}
