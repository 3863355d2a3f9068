import type { Claim } from '@tandian/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { joinDetails } from '@/utils/joinDetails';

const STATUS_TONES = { pending: 'warning', approved: 'success', rejected: 'danger' } as const;

export function ClaimCard({ claim, children }: { claim: Claim; children?: ReactNode }) {
  const { t } = useTranslation();
  const { formatDay, getMerchantName } = useFormatters();
  return (
    <Card>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="item">{getMerchantName(claim.merchant)}</Text>
          <Text variant="caption">{joinDetails(claim.merchant.address, formatDay(claim.createdAt))}</Text>
        </View>
        <Badge label={t(`claims.status.${claim.status}`)} tone={STATUS_TONES[claim.status]} />
      </View>
      {claim.rejectionReason ? <Notice tone="warning" message={claim.rejectionReason} /> : null}
      {children}
    </Card>
  );
}
