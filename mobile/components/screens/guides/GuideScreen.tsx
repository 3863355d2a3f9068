import { useTranslation } from 'react-i18next';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useGuide } from '@/hooks/guides/useGuides';
import { joinDetails } from '@/utils/joinDetails';
import { GuideArticle } from './GuideArticle';

export function GuideScreen({ guideId }: { guideId: string }) {
  const { t } = useTranslation();
  const { getCityName } = useFormatters();
  const query = useGuide(guideId);
  const guide = query.data;
  if (!guide) {
    return <PendingScreen query={query} />;
  }
  const cityName = getCityName({ name: guide.cityName, nameZh: guide.cityNameZh });
  return (
    <Screen title={joinDetails(cityName, t(`guides.sections.${guide.section}`))} query={query}>
      <GuideArticle guide={guide} />
    </Screen>
  );
}
