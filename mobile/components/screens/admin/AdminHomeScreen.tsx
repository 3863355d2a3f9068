import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Gift from 'lucide-react-native/icons/gift';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';

/** `path` is the route under `/admin`, and the key of the tool's label. */
const ADMIN_TOOLS = [
  { path: 'moderation', icon: ShieldCheck },
  { path: 'failed-refunds', icon: Undo2 },
  { path: 'orders', icon: ReceiptText },
  { path: 'campaigns', icon: Gift },
  { path: 'guides', icon: BookOpen },
  { path: 'rankings', icon: Trophy },
] as const;

export function AdminHomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('admin.title')}>
      <RowGroup>
        {ADMIN_TOOLS.map(({ path, icon }) => (
          <Row key={path} icon={icon} title={t(`admin.tools.${path}`)} onPress={() => router.push(`/admin/${path}`)} />
        ))}
      </RowGroup>
    </Screen>
  );
}
