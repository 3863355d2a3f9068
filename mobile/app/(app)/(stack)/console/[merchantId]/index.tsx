export { ConsoleHomeScreen as default } from '@/components/screens/console/ConsoleHomeScreen';
