import { useLocalSearchParams } from 'expo-router';
import { BookingInboxScreen } from '@/components/screens/bookings/BookingInboxScreen';

export default function BookingInboxRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <BookingInboxScreen key={date} date={date} />;
}
