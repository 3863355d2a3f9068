import { getReportReasons, type ReportInput, reportInputSchema, type ReportSubject } from '@tandian/contracts';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useCreateReport } from '@/hooks/moderation/useModeration';
import { showToast } from '@/stores/toastStore';
import { ReasonList } from './ReasonList';

export function ReportForm({ subject, onDone }: { subject: ReportSubject; onDone: () => void }) {
  const { t } = useTranslation();
  const createReport = useCreateReport();
  const { control, handleSubmit } = useSchemaForm(reportInputSchema, { ...subject, note: '' });
  const { field: reasonField } = useController({ control, name: 'reason' });

  function sendReport(body: ReportInput) {
    createReport.mutate(
      { body },
      {
        onSuccess() {
          showToast(t('reports.sent'));
          onDone();
        },
      },
    );
  }

  return (
    <>
      <Text tone="foreground-muted">{t('reports.confidential')}</Text>
      <ReasonList
        reasons={getReportReasons(subject.subjectType)}
        value={reasonField.value}
        onChange={reasonField.onChange}
      />
      <TextField control={control} name="note" label={t('reports.note')} />
      <Button
        label={t('reports.send')}
        isDisabled={!reasonField.value}
        isLoading={createReport.isPending}
        needsNetwork
        onPress={() => void handleSubmit(sendReport)()}
      />
    </>
  );
}
