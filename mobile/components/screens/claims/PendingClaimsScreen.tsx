import { type Claim, claimRejectionSchema } from '@tandian/contracts';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoGrid } from '@/components/media/PhotoGrid';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { TextField } from '@/components/ui/form/TextField';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Sheet } from '@/components/ui/Sheet';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useApproveClaim, usePendingClaims, useRejectClaim } from '@/hooks/claims/useClaims';
import { ClaimCard } from './ClaimCard';

function RejectionSheet({ claimId, onClose }: { claimId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const rejectClaim = useRejectClaim();
  const form = useSchemaForm(claimRejectionSchema, { reason: '' });
  return (
    <Sheet title={t('claims.admin.rejectTitle')} onClose={onClose}>
      <TextField
        control={form.control}
        name="reason"
        label={t('claims.admin.reason')}
        hint={t('claims.admin.reasonHint')}
        multiline
      />
      <Button
        label={t('claims.admin.rejectConfirm')}
        isLoading={rejectClaim.isPending}
        needsNetwork
        onPress={form.handleSubmit((body) => rejectClaim.mutate({ params: { claimId }, body }, { onSuccess: onClose }))}
      />
    </Sheet>
  );
}

function PendingClaimCard({ claim }: { claim: Claim }) {
  const { t } = useTranslation();
  const approveClaim = useApproveClaim();
  const [isRejecting, setIsRejecting] = useState(false);
  const confirmation = {
    title: t('claims.admin.approveTitle'),
    message: t('claims.admin.approveMessage', { contactName: claim.contactName, merchantName: claim.merchant.name }),
    confirmLabel: t('claims.admin.approveConfirm'),
  };
  return (
    <ClaimCard claim={claim}>
      <PhotoGrid photos={[claim.licence]} />
      <View>
        <Row
          title={t(claim.merchantId ? 'claims.admin.listedMerchant' : 'claims.admin.newMerchant')}
          value={claim.merchant.name}
        />
        <Row title={t('claims.registrationNumber')} subtitle={claim.registrationNumber} />
        <Row title={claim.contactName} value={claim.contactPhone} />
      </View>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          size="small"
          variant="secondary"
          label={t('moderation.reject')}
          needsNetwork
          onPress={() => setIsRejecting(true)}
        />
        <ConfirmButton
          className="flex-1"
          size="small"
          variant="primary"
          label={t('moderation.approve')}
          isLoading={approveClaim.isPending}
          needsNetwork
          confirmation={confirmation}
          onPress={() => approveClaim.mutate({ params: { claimId: claim.id } })}
        />
      </View>
      {isRejecting && <RejectionSheet claimId={claim.id} onClose={() => setIsRejecting(false)} />}
    </ClaimCard>
  );
}

export function PendingClaimsScreen() {
  const { t } = useTranslation();
  const claims = usePendingClaims();
  return (
    <ScreenFrame title={t('admin.tools.claims')}>
      <PagedList
        query={claims}
        renderItem={(claim) => <PendingClaimCard claim={claim} />}
        empty={{ icon: BadgeCheck, title: t('claims.admin.empty'), message: t('claims.admin.emptyHint') }}
      />
    </ScreenFrame>
  );
}
