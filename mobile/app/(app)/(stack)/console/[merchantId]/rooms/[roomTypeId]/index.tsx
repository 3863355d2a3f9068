import { useLocalSearchParams } from 'expo-router';
import { EditRoomTypeScreen } from '@/components/screens/hotelConsole/RoomTypeEditorScreen';

export default function EditRoomTypeRoute() {
  const { roomTypeId } = useLocalSearchParams<{ roomTypeId: string }>();
  return <EditRoomTypeScreen roomTypeId={roomTypeId} />;
}
