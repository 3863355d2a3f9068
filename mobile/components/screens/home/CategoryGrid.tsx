import { router } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { IconGrid } from '@/components/ui/IconGrid';
import { useCategoryItem } from './useCategoryItem';

export function CategoryGrid() {
  const { t } = useTranslation();
  const toCategoryItem = useCategoryItem();
  const items = [
    toCategoryItem('food'),
    { label: t('merchant.services.takeout'), icon: Bike, onPress: () => router.push('/takeout') },
    toCategoryItem('hotel'),
    { ...toCategoryItem('film'), onPress: () => router.push('/films') },
    toCategoryItem('hair'),
    toCategoryItem('karaoke'),
    { ...toCategoryItem('family'), onPress: () => router.push('/family') },
    { ...toCategoryItem('wedding'), onPress: () => router.push('/weddings') },
    { label: t('home.lifeTools'), icon: Car, onPress: () => router.push('/life-tools') },
    { label: t('home.allCategories'), icon: LayoutGrid, onPress: () => router.push('/categories') },
  ];
  return <IconGrid columnCount={5} items={items} />;
}
