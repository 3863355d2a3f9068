import { useLocalSearchParams } from 'expo-router';
import { SeatPickerScreen } from '@/components/screens/films/SeatPickerScreen';

export default function SeatPickerRoute() {
  const { showtimeId } = useLocalSearchParams<{ showtimeId: string }>();
  return <SeatPickerScreen showtimeId={showtimeId} />;
}
