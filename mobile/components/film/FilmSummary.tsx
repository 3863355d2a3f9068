import type { Film } from '@tandian/contracts';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/utils/joinDetails';

/** A poster beside the title. `children` follow the genre and duration. */
export function FilmSummary({ film, children }: { film: Film; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      <Photo mediaId={film.mediaId} fallbackIcon={Clapperboard} className="h-28 w-20" />
      <View className="flex-1 justify-center gap-1">
        <Text variant="item">{film.title}</Text>
        <Text variant="caption">{joinDetails(film.genre, t('films.duration', { minutes: film.durationMinutes }))}</Text>
        {children}
      </View>
    </View>
  );
}
