export { ManagedMenuScreen as default } from '@/components/screens/takeoutConsole/ManagedMenuScreen';
