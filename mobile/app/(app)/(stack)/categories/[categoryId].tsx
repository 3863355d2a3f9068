import { categoryIdSchema } from '@tandian/contracts';
import { useLocalSearchParams } from 'expo-router';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { SearchScreen } from '@/components/screens/search/SearchScreen';

export default function CategoryRoute() {
  const categoryId = categoryIdSchema.safeParse(useLocalSearchParams().categoryId).data;
  return categoryId ? <SearchScreen categoryId={categoryId} /> : <NotFoundScreen />;
}
