export { DeliverySettingsScreen as default } from '@/components/screens/takeoutConsole/DeliverySettingsScreen';
