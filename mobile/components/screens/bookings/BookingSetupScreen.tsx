import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useBookingSetup } from '@/hooks/bookings/useBookings';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { joinDetails } from '@/utils/joinDetails';

export function BookingSetupScreen() {
  const { t } = useTranslation();
  const merchantId = useConsoleMerchant().id;
  const query = useBookingSetup(merchantId);
  if (!query.data) {
    return <PendingScreen title={t('bookingConsole.setup')} query={query} />;
  }
  const { settings, resources } = query.data;
  const basePath = `/console/${merchantId}/bookings`;
  return (
    <Screen
      title={t('bookingConsole.setup')}
      query={query}
      footer={
        <Button
          icon={Plus}
          label={t('bookingConsole.addResource')}
          onPress={() => router.push(`${basePath}/resources/new`)}
        />
      }
    >
      <RowGroup>
        <Row
          icon={SlidersHorizontal}
          title={t('bookingConsole.settings')}
          subtitle={t('bookingConsole.settingsSummary', settings)}
          onPress={() => router.push(`${basePath}/settings`)}
        />
      </RowGroup>
      <Section title={t('bookingConsole.resources')}>
        <Text variant="caption">{t('bookingConsole.resourcesHint')}</Text>
        <RowGroup>
          {resources.map(({ id, name, department, title, isListed }) => (
            <Row
              key={id}
              title={name}
              subtitle={joinDetails(department, title)}
              trailing={!isListed && <Badge label={t('bookingConsole.unlisted')} />}
              onPress={() => router.push(`${basePath}/resources/${id}`)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
