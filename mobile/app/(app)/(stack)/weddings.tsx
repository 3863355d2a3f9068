export { WeddingsScreen as default } from '@/components/screens/guides/WeddingsScreen';
