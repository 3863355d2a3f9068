export { TakeoutListScreen as default } from '@/components/screens/takeout/TakeoutListScreen';
