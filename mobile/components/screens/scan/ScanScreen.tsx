import { idSchema } from '@tandian/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Heading } from '@/components/ui/Heading';
import { Scanner } from '@/components/ui/Scanner';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/stores/toastStore';

const MERCHANT_LINK_PATTERN = /^tandian:\/\/merchants\/(.+)$/;

export function ScanScreen() {
  const { t } = useTranslation();

  function handleScan(text: string) {
    const merchantId = idSchema.safeParse(MERCHANT_LINK_PATTERN.exec(text)?.[1]).data;
    if (merchantId) {
      router.push(`/merchants/${merchantId}`);
    } else {
      showToast(t('scan.foreignCode'));
    }
  }

  return (
    <Screen>
      <Heading variant="title" accent={t('scan.headingAccent')}>
        {t('scan.heading')}
      </Heading>
      <Scanner onScan={handleScan} deniedMessage={t('scan.cameraDenied')} />
    </Screen>
  );
}
