import { useLocalSearchParams } from 'expo-router';
import { RoomCalendarScreen } from '@/components/screens/hotelConsole/RoomCalendarScreen';

export default function RoomCalendarRoute() {
  const { roomTypeId } = useLocalSearchParams<{ roomTypeId: string }>();
  return <RoomCalendarScreen roomTypeId={roomTypeId} />;
}
