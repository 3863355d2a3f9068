export { NewCityScreen as default } from '@/components/screens/admin/NewCityScreen';
