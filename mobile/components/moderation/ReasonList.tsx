import { type RejectionReason, rejectionReasonSchema, type ReportReason } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';

function isRejectionReason(reason: ReportReason): reason is RejectionReason {
  return rejectionReasonSchema.safeParse(reason).success;
}

export function getReasonKey(reason: ReportReason) {
  return isRejectionReason(reason)
    ? (`reviews.rejectionReasons.${reason}` as const)
    : (`reports.merchantReasons.${reason}` as const);
}

interface ReasonListProps<Reason> {
  reasons: readonly Reason[];
  value: Reason | undefined;
  onChange: (reason: Reason) => void;
}

export function ReasonList<Reason extends ReportReason>({ reasons, value, onChange }: ReasonListProps<Reason>) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {reasons.map((reason) => (
        <RadioRow
          key={reason}
          title={t(getReasonKey(reason))}
          isSelected={reason === value}
          onPress={() => onChange(reason)}
        />
      ))}
    </RowGroup>
  );
}
