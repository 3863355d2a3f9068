import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { HorizontalScroll } from '@/components/ui/HorizontalScroll';
import { IconGrid } from '@/components/ui/IconGrid';
import { Section } from '@/components/ui/Section';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';
import { useCity } from '@/hooks/cities/useCities';
import { useGuides } from '@/hooks/guides/useGuides';
import { CompactGuideCard } from './GuideCard';

const GUIDE_COUNT = 6;

export function ExploreSection() {
  const { t } = useTranslation();
  const guides = useGuides({ cityId: useCity().id, limit: GUIDE_COUNT }).data ?? [];
  const links = [
    { label: t('guides.sections.wedding'), icon: CATEGORY_ICONS.wedding, onPress: () => router.push('/weddings') },
    { label: t('guides.sections.family'), icon: CATEGORY_ICONS.family, onPress: () => router.push('/family') },
    { label: t('guides.sections.overseas'), icon: Globe, onPress: () => router.push('/overseas') },
    { label: t('products.title'), icon: CATEGORY_ICONS.cosmetics, onPress: () => router.push('/cosmetics') },
    { label: t('rankings.title'), icon: Trophy, onPress: () => router.push('/rankings') },
  ];
  return (
    <Section title={t('guides.heading')} accent={t('guides.headingAccent')}>
      <IconGrid items={links} columnCount={links.length} />
      {guides.length > 0 && (
        <HorizontalScroll>
          {guides.map((guide) => (
            <CompactGuideCard key={guide.id} guide={guide} />
          ))}
        </HorizontalScroll>
      )}
    </Section>
  );
}
