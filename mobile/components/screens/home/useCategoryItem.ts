import { CATEGORY_NAMES, type CategoryId } from '@tandian/contracts';
import { router } from 'expo-router';
import type { IconGridItem } from '@/components/ui/IconGrid';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';
import { useLocale } from '@/hooks/app/useLocale';

export function useCategoryItem(): (categoryId: CategoryId) => IconGridItem {
  const locale = useLocale();
  return (categoryId) => ({
    label: CATEGORY_NAMES[categoryId][locale],
    icon: CATEGORY_ICONS[categoryId],
    onPress: () => router.push(`/categories/${categoryId}`),
  });
}
