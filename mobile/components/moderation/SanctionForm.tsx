import { type RejectionReason, rejectionReasonSchema, type Sanction } from '@tandian/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { type SanctionKind, useApplySanction } from '@/hooks/moderation/useModeration';
import { showToast } from '@/stores/toastStore';
import { ReasonList } from './ReasonList';

interface SanctionFormProps {
  kind: SanctionKind;
  subject: Omit<Sanction, 'reason'>;
  onDone: () => void;
}

export function SanctionForm({ kind, subject, onDone }: SanctionFormProps) {
  const { t } = useTranslation();
  const applySanction = useApplySanction(kind);
  const [reason, setReason] = useState<RejectionReason>();

  function handleSuccess() {
    showToast(t(`moderation.${kind}.done`));
    onDone();
  }

  return (
    <>
      <Text tone="foreground-muted">{t(`moderation.${kind}.message`)}</Text>
      <ReasonList reasons={rejectionReasonSchema.options} value={reason} onChange={setReason} />
      <Button
        variant="danger"
        label={t(`moderation.${kind}.confirm`)}
        isDisabled={!reason}
        isLoading={applySanction.isPending}
        needsNetwork
        onPress={() => reason && applySanction.mutate({ body: { ...subject, reason } }, { onSuccess: handleSuccess })}
      />
    </>
  );
}
