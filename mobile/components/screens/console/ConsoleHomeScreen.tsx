import { PAYMENT_CURRENCY } from '@tandian/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { PendingBookingsSection } from '@/components/booking/PendingBookingsSection';
import { QueueCallerSection } from '@/components/queue/QueueCallerSection';
import { IncomingTakeoutSection } from '@/components/takeout/IncomingTakeoutSection';
import { Button } from '@/components/ui/Button';
import { IconGrid } from '@/components/ui/IconGrid';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useMerchantActivity } from '@/hooks/console/useStatement';
import { ActivityTiles } from './ActivityTiles';
import { BranchSwitcher } from './BranchSwitcher';
import { listConsoleToolGroups } from './consoleTools';

export function ConsoleHomeScreen() {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const merchant = useConsoleMerchant();
  const queryClient = useQueryClient();
  const activity = useMerchantActivity(merchant.id);
  return (
    <Screen
      title={getMerchantName(merchant)}
      headerRight={<BranchSwitcher merchantId={merchant.id} />}
      query={{ ...activity, refetch: () => queryClient.invalidateQueries() }}
    >
      <QueryView query={activity}>{(data) => <ActivityTiles activity={data} currency={merchant.currency} />}</QueryView>
      {/* Vouchers stay redeemable after their service is switched off. */}
      {merchant.currency === PAYMENT_CURRENCY && (
        <Button
          icon={ScanLine}
          label={t('vouchers.redemption.title')}
          onPress={() => router.push(`/console/${merchant.id}/redeem`)}
        />
      )}
      {merchant.services.includes('takeout') && <IncomingTakeoutSection />}
      {merchant.services.includes('booking') && <PendingBookingsSection />}
      {merchant.services.includes('queue') && <QueueCallerSection />}
      {merchant.role === 'owner' && merchant.services.length === 0 && (
        <Notice message={t('merchantConsole.noServices')} />
      )}
      {listConsoleToolGroups(merchant).map(({ name, tools }) => (
        <Section key={name} title={t(`merchantConsole.groups.${name}`)}>
          <IconGrid
            columnCount={4}
            items={tools.map(({ path, icon }) => ({
              icon,
              label: t(`merchantConsole.tools.${path}`),
              onPress: () => router.push(`/console/${merchant.id}/${path}`),
            }))}
          />
        </Section>
      ))}
    </Screen>
  );
}
