import type { MerchantPage } from '@tandian/contracts';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { joinDetails } from '@/utils/joinDetails';
import { PersonScore } from './PersonScore';

export function RankedPeopleSection({ merchant: { rankedPeople, cityId, status } }: { merchant: MerchantPage }) {
  const { t } = useTranslation();
  if (rankedPeople.length === 0 || status === 'closed') {
    return null;
  }
  return (
    <Section title={t('rankings.peopleHeading')} accent={t('rankings.peopleHeadingAccent')}>
      <RowGroup>
        {rankedPeople.map((person) => (
          <Row
            key={person.id}
            icon={Trophy}
            title={person.personLabel}
            subtitle={joinDetails(t(`rankings.ranks.${person.kind}`, { rank: person.rank }), person.specialty)}
            trailing={<PersonScore person={person} />}
            onPress={() => router.push(`/rankings?cityId=${cityId}&kind=${person.kind}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
