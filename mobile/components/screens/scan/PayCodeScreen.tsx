import { buildPayLink, formatCode } from '@tandian/contracts';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { QrCode } from '@/components/ui/QrCode';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { usePayCode } from '@/hooks/scanPay/useScanPay';

export function PayCodeScreen() {
  const { t } = useTranslation();
  const merchant = useConsoleMerchant();
  const merchantName = useFormatters().getMerchantName(merchant);
  const query = usePayCode(merchant.id);
  const title = t('merchantConsole.tools.pay-code');
  if (!query.data) {
    return <PendingScreen title={title} query={query} />;
  }
  const link = buildPayLink(query.data.code);
  const code = formatCode(query.data.code);
  return (
    <Screen
      title={title}
      query={query}
      footer={
        <Button
          icon={ShareIcon}
          label={t('scan.share')}
          onPress={() => void Share.share({ message: t('scan.shareMessage', { merchantName, link, code }) })}
        />
      }
    >
      <Card className="items-center py-6">
        <Heading variant="title" className="text-center">
          {merchantName}
        </Heading>
        <Text tone="foreground-muted">{t('scan.scanWithApp')}</Text>
        <QrCode value={link} label={title} size={272} />
        <Text variant="title" weight="semibold" className="tracking-[2px]">
          {code}
        </Text>
      </Card>
      <Text variant="caption" className="text-center">
        {t('scan.payCodeHint')}
      </Text>
    </Screen>
  );
}
