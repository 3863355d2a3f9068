export { ServicesScreen as default } from '@/components/screens/console/ServicesScreen';
