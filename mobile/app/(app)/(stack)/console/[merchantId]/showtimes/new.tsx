import { useLocalSearchParams } from 'expo-router';
import { NewShowtimeScreen } from '@/components/screens/filmConsole/NewShowtimeScreen';

export default function NewShowtimeRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <NewShowtimeScreen date={date} />;
}
