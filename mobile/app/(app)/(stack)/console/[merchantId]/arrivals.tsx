export { ArrivalsScreen as default } from '@/components/screens/hotelConsole/ArrivalsScreen';
