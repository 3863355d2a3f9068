import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';

export function ForYouSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('recommendations.heading')} accent={t('recommendations.headingAccent')}>
      <Notice icon={Compass} message={t('recommendations.emptyHint')} />
    </Section>
  );
}
