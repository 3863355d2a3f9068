import type { Report } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MerchantRow } from '@/components/merchant/MerchantRow';
import { getReasonKey } from '@/components/moderation/ReasonList';
import { ReviewCard } from '@/components/review/ReviewCard';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCloseReport } from '@/hooks/moderation/useModeration';
import { joinDetails } from '@/utils/joinDetails';
import { QueuedVideo } from './QueuedVideo';
import { SanctionButton } from './SanctionButton';

function getCurrentText({ subjectType, review, video, merchant }: Report): string | undefined {
  return { review: review?.text, reply: review?.reply?.text, video: video?.caption, merchant: merchant?.name }[
    subjectType
  ];
}

export function ReportCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const closeReport = useCloseReport();
  const { subjectType, subjectId, review, video } = report;
  const hasContent = review !== null || video !== null;
  return (
    <Card className="p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge tone="danger" label={t(getReasonKey(report.reason))} />
        <Text variant="caption">
          {joinDetails(t(`moderation.subjects.${subjectType}`), formatDateTime(report.createdAt))}
        </Text>
      </View>
      {report.note ? <Text>{report.note}</Text> : null}
      {getCurrentText(report) !== report.reportedText && (
        <Notice tone="warning" message={t('moderation.changedSinceReport', { text: report.reportedText })} />
      )}
      {review && <ReviewCard review={review} showsSubject />}
      {video && <QueuedVideo video={video} />}
      {!hasContent && report.merchant && (
        <RowGroup>
          <MerchantRow merchant={report.merchant} />
        </RowGroup>
      )}
      <View className="flex-row gap-2">
        {hasContent && subjectType !== 'merchant' && (
          <>
            <SanctionButton kind="suspension" subject={{ subjectType, subjectId }} />
            <SanctionButton kind="takedown" subject={{ subjectType, subjectId }} />
          </>
        )}
        <Button
          className="flex-1"
          size="small"
          label={t('moderation.closeReport')}
          isLoading={closeReport.isPending}
          needsNetwork
          onPress={() => closeReport.mutate({ params: { reportId: report.id } })}
        />
      </View>
    </Card>
  );
}
