import type { GuideSummary } from '@tandian/contracts';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/utils/joinDetails';

function openGuide({ id }: GuideSummary): void {
  router.push(`/guides/${id}`);
}

export function GuideCard({ guide }: { guide: GuideSummary }) {
  return (
    <Card onPress={() => openGuide(guide)} className="gap-0 overflow-hidden p-0">
      <Photo mediaId={guide.coverMediaId} fallbackIcon={BookOpen} className="h-44 rounded-none" />
      <View className="gap-1 p-4">
        <Heading accent={guide.subtitle && ` ${guide.subtitle}`}>{guide.title}</Heading>
        <Text variant="caption">{joinDetails(guide.authorName, guide.authorTitle)}</Text>
      </View>
    </Card>
  );
}

/** For a row that scrolls sideways. */
export function CompactGuideCard({ guide }: { guide: GuideSummary }) {
  const { t } = useTranslation();
  return (
    <Card onPress={() => openGuide(guide)} className="w-[300px] flex-row items-center p-2.5">
      <Photo mediaId={guide.coverMediaId} fallbackIcon={BookOpen} className="h-20 w-20" />
      <View className="flex-1 gap-1">
        <Heading variant="item" numberOfLines={2} accent={guide.subtitle && ` ${guide.subtitle}`}>
          {guide.title}
        </Heading>
        <Text variant="caption" numberOfLines={1}>
          {joinDetails(t(`guides.sections.${guide.section}`), guide.authorName)}
        </Text>
      </View>
    </Card>
  );
}
