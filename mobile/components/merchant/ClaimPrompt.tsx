import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

export function ClaimPrompt({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon={Store}
        title={t('claims.prompt')}
        subtitle={t('claims.promptHint')}
        onPress={() => router.push(`/merchants/${merchantId}/claim`)}
      />
    </RowGroup>
  );
}
