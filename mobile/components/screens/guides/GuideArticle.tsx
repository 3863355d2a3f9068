import type { Guide } from '@tandian/contracts';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Heading } from '@/components/ui/Heading';
import { Photo } from '@/components/ui/Photo';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { joinDetails } from '@/utils/joinDetails';
import { GuideEntryCard } from './GuideEntryCard';
import { VenueComparison } from './VenueComparison';

export function GuideArticle({ guide }: { guide: Guide }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  return (
    <>
      <Photo mediaId={guide.coverMediaId} variant="full" fallbackIcon={BookOpen} className="h-56 rounded-2xl" />
      <Heading variant="title" accent={guide.subtitle && `\n${guide.subtitle}`}>
        {guide.title}
      </Heading>
      <View className="flex-row items-center gap-3">
        <Avatar name={guide.authorName} />
        <View className="flex-1">
          <Text weight="semibold">{guide.authorName}</Text>
          <Text variant="caption">{joinDetails(guide.authorTitle, formatDay(guide.updatedAt))}</Text>
        </View>
      </View>
      <Text className="leading-6">{guide.text}</Text>
      <VenueComparison entries={guide.entries} />
      {guide.entries.length > 0 && (
        <Section title={t('guides.notes')} accent={t('guides.notesAccent')}>
          {guide.entries.map((entry) => (
            <GuideEntryCard key={entry.merchantId} entry={entry} />
          ))}
        </Section>
      )}
    </>
  );
}
