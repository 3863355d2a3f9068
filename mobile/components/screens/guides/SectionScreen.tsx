import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuideCard } from '@/components/guide/GuideCard';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Section } from '@/components/ui/Section';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCity } from '@/hooks/cities/useCities';
import { useGuides } from '@/hooks/guides/useGuides';

/** The chosen city's guides in one section, after `children` and a link to the category of the same name. */
export function SectionScreen({ section, children }: { section: 'wedding' | 'family'; children: ReactNode }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const city = useCity();
  const cityName = useFormatters().getCityName(city);
  const guides = useGuides({ section, cityId: city.id });
  return (
    <ScreenFrame title={t(`guides.sections.${section}`)}>
      <PagedList
        query={guides}
        onRefresh={() => queryClient.invalidateQueries()}
        renderItem={(guide) => <GuideCard guide={guide} />}
        empty={{ icon: BookOpen, title: t('guides.empty', { cityName }), message: t('guides.emptyHint') }}
        header={
          <>
            <RowGroup>
              <Row
                icon={CATEGORY_ICONS[section]}
                title={t(`guides.browse.${section}`, { cityName })}
                onPress={() => router.push(`/categories/${section}`)}
              />
            </RowGroup>
            {children}
            <Section title={t('guides.listHeading')} accent={t('guides.listHeadingAccent')} />
          </>
        }
      />
    </ScreenFrame>
  );
}
