export { CityPickerScreen as default } from '@/components/screens/cities/CityPickerScreen';
