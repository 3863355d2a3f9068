import type { User } from '@tandian/contracts';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Shield from 'lucide-react-native/icons/shield';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useManagedMerchants } from '@/hooks/console/useManagedMerchants';

export function ConsoleRows({ user }: { user: User }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const merchants = useManagedMerchants().data?.items ?? [];
  return (
    <RowGroup>
      {merchants.map((merchant) => (
        <Row
          key={merchant.id}
          icon={Store}
          title={t('me.merchantConsole')}
          subtitle={getMerchantName(merchant)}
          onPress={() => router.push(`/console/${merchant.id}`)}
        />
      ))}
      {user.role === 'admin' && <Row icon={Shield} title={t('admin.title')} onPress={() => router.push('/admin')} />}
      <Row icon={BadgeCheck} title={t('claims.title')} onPress={() => router.push('/claims')} />
    </RowGroup>
  );
}
