import { useLocalSearchParams } from 'expo-router';
import { EditFilmScreen } from '@/components/screens/filmConsole/FilmEditorScreen';

export default function EditFilmRoute() {
  const { filmId } = useLocalSearchParams<{ filmId: string }>();
  return <EditFilmScreen filmId={filmId} />;
}
