export { RoomTypesScreen as default } from '@/components/screens/hotelConsole/RoomTypesScreen';
