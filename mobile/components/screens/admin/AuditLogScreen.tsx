import { type AuditRecord, rejectionReasonSchema } from '@tandian/contracts';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { useAuditRecords } from '@/hooks/admin/useAdministration';
import { useFormatters } from '@/hooks/app/useFormatters';
import { joinDetails } from '@/utils/joinDetails';

function AuditRecordCard({ record }: { record: AuditRecord }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { merchantName, title } = record.details;
  const reason = rejectionReasonSchema.safeParse(record.details.reason).data;
  const names = [merchantName, title].filter((name) => typeof name === 'string');
  const subject = joinDetails(...names, reason && t(`reviews.rejectionReasons.${reason}`));
  return (
    <Card className="gap-0.5 py-3">
      <Text weight="semibold">{t(`admin.audit.actions.${record.action}`)}</Text>
      {subject ? <Text>{subject}</Text> : null}
      <Text variant="caption">{joinDetails(record.actorNickname, formatDateTime(record.createdAt))}</Text>
    </Card>
  );
}

export function AuditLogScreen() {
  const { t } = useTranslation();
  const records = useAuditRecords();
  return (
    <ScreenFrame title={t('admin.tools.audit-log')}>
      <PagedList
        query={records}
        renderItem={(record) => <AuditRecordCard record={record} />}
        empty={{ icon: ScrollText, title: t('admin.audit.empty'), message: t('admin.audit.emptyHint') }}
      />
    </ScreenFrame>
  );
}
