export { TakeoutOrdersScreen as default } from '@/components/screens/takeoutConsole/TakeoutOrdersScreen';
