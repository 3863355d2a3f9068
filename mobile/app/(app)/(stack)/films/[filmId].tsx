import { useLocalSearchParams } from 'expo-router';
import { FilmScreen } from '@/components/screens/films/FilmScreen';

export default function FilmRoute() {
  const { filmId } = useLocalSearchParams<{ filmId: string }>();
  return <FilmScreen filmId={filmId} />;
}
