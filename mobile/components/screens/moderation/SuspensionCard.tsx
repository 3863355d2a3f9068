import type { Suspension } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRevokeSuspension } from '@/hooks/moderation/useModeration';
import { joinDetails } from '@/utils/joinDetails';

export function SuspensionCard({ suspension: { id, nickname, reason, createdAt } }: { suspension: Suspension }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const revokeSuspension = useRevokeSuspension();
  return (
    <Card className="flex-row items-center p-3">
      <Avatar name={nickname} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {nickname}
        </Text>
        <Text variant="caption">{joinDetails(t(`reviews.rejectionReasons.${reason}`), formatDay(createdAt))}</Text>
      </View>
      <Button
        size="small"
        variant="muted"
        label={t('moderation.reinstate')}
        isLoading={revokeSuspension.isPending}
        needsNetwork
        onPress={() => revokeSuspension.mutate({ params: { suspensionId: id } })}
      />
    </Card>
  );
}
