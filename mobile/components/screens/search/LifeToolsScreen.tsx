import { CATEGORY_NAMES } from '@tandian/contracts';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Car from 'lucide-react-native/icons/car';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconGrid } from '@/components/ui/IconGrid';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';
import { useLocale } from '@/hooks/app/useLocale';
import { FINDER_CATEGORY_IDS } from './finderCategories';

export function LifeToolsScreen() {
  const { t } = useTranslation();
  const locale = useLocale();
  const finders = FINDER_CATEGORY_IDS.map((categoryId) => ({
    label: CATEGORY_NAMES[categoryId][locale],
    icon: CATEGORY_ICONS[categoryId],
    onPress: () => router.push(`/life-tools/finders/${categoryId}`),
  }));
  return (
    <Screen title={t('lifeTools.title')}>
      <Section title={t('lifeTools.finders')} accent={t('lifeTools.findersAccent')}>
        <Card className="px-1">
          <IconGrid items={finders} columnCount={finders.length} />
        </Card>
      </Section>
      <Section title={t('lifeTools.services')}>
        <RowGroup>
          <Row
            icon={CalendarPlus}
            title={t('lifeTools.hospitalBooking')}
            subtitle={t('lifeTools.hospitalBookingHint')}
            onPress={() => router.push('/life-tools/hospital-booking')}
          />
          <Row
            icon={Car}
            title={t('lifeTools.violations')}
            subtitle={t('lifeTools.violationsHint')}
            onPress={() => router.push('/vehicles')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
