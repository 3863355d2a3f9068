import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { FilmCheckoutScreen } from '@/components/screens/films/FilmCheckoutScreen';

export default function FilmCheckoutRoute() {
  const { showtimeId, seats } = useLocalSearchParams<{ showtimeId: string; seats: string }>();
  return (
    <SignInGate>
      <FilmCheckoutScreen showtimeId={showtimeId} seats={seats} />
    </SignInGate>
  );
}
