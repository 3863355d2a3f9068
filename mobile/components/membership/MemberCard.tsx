import type { MembershipCard } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';

export function MemberCard({ card, onPress }: { card: MembershipCard; onPress?: () => void }) {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const { points, nextLevel } = card;
  const progressLabel = nextLevel
    ? t('memberships.toNextLevel', { pointCount: nextLevel.minPoints - points, level: nextLevel.name })
    : t('memberships.topLevel');
  return (
    <Card onPress={onPress} className="gap-0 overflow-hidden p-0">
      <View className="flex-row items-center gap-3 bg-foreground p-4">
        <Photo mediaId={card.merchant.coverMediaId} className="h-12 w-12 rounded-full" />
        <View className="flex-1">
          <Text variant="item" tone="background" numberOfLines={1}>
            {getMerchantName(card.merchant)}
          </Text>
          <Text variant="caption" tone="background">
            {card.level}
          </Text>
        </View>
        <Text variant="section" tone="background">
          {t('memberships.points', { count: points })}
        </Text>
      </View>
      <View className="gap-2 p-4">
        {card.benefits ? <Text>{card.benefits}</Text> : null}
        <ProgressBar
          percent={nextLevel ? (100 * points) / nextLevel.minPoints : 100}
          label={t('memberships.progress')}
        />
        <Text variant="caption">{progressLabel}</Text>
      </View>
    </Card>
  );
}
