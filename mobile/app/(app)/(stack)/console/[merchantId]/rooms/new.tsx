export { RoomTypeEditorScreen as default } from '@/components/screens/hotelConsole/RoomTypeEditorScreen';
