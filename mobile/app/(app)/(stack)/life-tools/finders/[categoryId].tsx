import { useLocalSearchParams } from 'expo-router';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { FINDER_CATEGORY_IDS } from '@/components/screens/search/finderCategories';
import { SearchScreen } from '@/components/screens/search/SearchScreen';

export default function FinderRoute() {
  const params = useLocalSearchParams();
  const categoryId = FINDER_CATEGORY_IDS.find((id) => id === params.categoryId);
  return categoryId ? <SearchScreen categoryId={categoryId} initialView="map" /> : <NotFoundScreen />;
}
