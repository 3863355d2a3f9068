import { MAX_QUEUE_COUNT } from '@tandian/contracts';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Gift from 'lucide-react-native/icons/gift';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useQueueCounts } from '@/hooks/admin/useAdministration';

/** `path` is the route under `/admin`, and the key of its label. */
const QUEUES = [
  { path: 'moderation', icon: ShieldCheck, countName: 'moderation' },
  { path: 'claims', icon: BadgeCheck, countName: 'claims' },
  { path: 'failed-refunds', icon: Undo2, countName: 'failedRefunds' },
] as const;

const TOOLS = [
  { path: 'merchants', icon: Store },
  { path: 'orders', icon: ReceiptText },
  { path: 'users', icon: Users },
  { path: 'campaigns', icon: Gift },
  { path: 'guides', icon: BookOpen },
  { path: 'rankings', icon: Trophy },
  { path: 'new-city', icon: MapPinPlus },
  { path: 'audit-log', icon: ScrollText },
] as const;

function WaitingBadge({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={count > 0 ? 'warning' : 'foreground-muted'}
      label={t('admin.waiting', { total: count < MAX_QUEUE_COUNT ? count : `${count}+` })}
    />
  );
}

export function AdminHomeScreen() {
  const { t } = useTranslation();
  const query = useQueueCounts();
  return (
    <Screen title={t('admin.title')} query={query}>
      <Section title={t('admin.queues')}>
        <QueryView query={query}>
          {(counts) => (
            <RowGroup>
              {QUEUES.map(({ path, icon, countName }) => (
                <Row
                  key={path}
                  icon={icon}
                  title={t(`admin.tools.${path}`)}
                  trailing={<WaitingBadge count={counts[countName]} />}
                  onPress={() => router.push(`/admin/${path}`)}
                />
              ))}
            </RowGroup>
          )}
        </QueryView>
      </Section>
      <Section title={t('admin.manage')}>
        <RowGroup>
          {TOOLS.map(({ path, icon }) => (
            <Row
              key={path}
              icon={icon}
              title={t(`admin.tools.${path}`)}
              onPress={() => router.push(`/admin/${path}`)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
