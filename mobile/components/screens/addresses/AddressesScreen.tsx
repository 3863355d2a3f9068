import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useAddresses } from '@/hooks/takeout/useAddresses';
import { joinDetails } from '@/utils/joinDetails';

export function AddressesScreen() {
  const { t } = useTranslation();
  const query = useAddresses();
  return (
    <Screen
      title={t('addresses.title')}
      query={query}
      footer={<Button icon={Plus} label={t('addresses.add')} onPress={() => router.push('/addresses/new')} />}
    >
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={MapPin} title={t('addresses.emptyTitle')} message={t('addresses.emptyMessage')} />
          ) : (
            <RowGroup>
              {items.map(({ id, text, contactName, contactPhone }) => (
                <Row
                  key={id}
                  icon={MapPin}
                  title={text}
                  subtitle={joinDetails(contactName, contactPhone)}
                  onPress={() => router.push(`/addresses/${id}`)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Screen>
  );
}
