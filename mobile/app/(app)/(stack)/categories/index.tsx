export { CategoriesScreen as default } from '@/components/screens/home/CategoriesScreen';
