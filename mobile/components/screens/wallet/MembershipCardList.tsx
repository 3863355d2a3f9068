import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { MemberCard } from '@/components/membership/MemberCard';
import { PagedList } from '@/components/ui/PagedList';
import { useMembershipCards } from '@/hooks/memberships/useMemberships';

export function MembershipCardList() {
  const { t } = useTranslation();
  const cards = useMembershipCards();
  return (
    <PagedList
      query={cards}
      renderItem={(card) => (
        <MemberCard card={card} onPress={() => router.push(`/merchants/${card.merchantId}/membership`)} />
      )}
      empty={{ icon: CreditCard, title: t('memberships.empty'), message: t('memberships.emptyHint') }}
    />
  );
}
