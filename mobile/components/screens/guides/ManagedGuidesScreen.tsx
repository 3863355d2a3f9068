import { guideSectionSchema, type GuideSummary } from '@tandian/contracts';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CityChoiceSheet } from '@/components/city/CityChoiceSheet';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { Photo } from '@/components/ui/Photo';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useManagedGuides } from '@/hooks/guides/useGuides';
import { joinDetails } from '@/utils/joinDetails';

function ManagedGuideCard({ guide }: { guide: GuideSummary }) {
  const { t } = useTranslation();
  const { formatDay, getCityName } = useFormatters();
  const cityName = getCityName({ name: guide.cityName, nameZh: guide.cityNameZh });
  return (
    <Card onPress={() => router.push(`/admin/guides/${guide.id}`)} className="flex-row items-center p-2.5">
      <Photo mediaId={guide.coverMediaId} fallbackIcon={BookOpen} className="h-20 w-20" />
      <View className="flex-1 items-start gap-1">
        <Text variant="item" numberOfLines={2}>
          {guide.title} {guide.subtitle}
        </Text>
        <Text variant="caption">
          {joinDetails(t(`guides.sections.${guide.section}`), cityName, formatDay(guide.updatedAt))}
        </Text>
        {guide.isPublished ? (
          <Badge tone="success" label={t('reviews.status.published')} />
        ) : (
          <Badge tone="warning" label={t('guides.editor.draft')} />
        )}
      </View>
    </Card>
  );
}

export function ManagedGuidesScreen() {
  const { t } = useTranslation();
  const guides = useManagedGuides();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <ScreenFrame
      title={t('admin.tools.guides')}
      footer={<Button icon={Plus} label={t('guides.editor.create')} onPress={() => setIsCreating(true)} />}
    >
      <PagedList
        query={guides}
        renderItem={(guide) => <ManagedGuideCard guide={guide} />}
        empty={{ icon: BookOpen, title: t('guides.editor.empty'), message: t('guides.editor.emptyHint') }}
      />
      {isCreating && (
        <CityChoiceSheet
          title={t('guides.editor.chooseScope')}
          kindOptions={guideSectionSchema.options.map((value) => ({ value, label: t(`guides.sections.${value}`) }))}
          initialKind="wedding"
          onSelect={(cityId, section) => router.push(`/admin/guides/new?cityId=${cityId}&section=${section}`)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </ScreenFrame>
  );
}
