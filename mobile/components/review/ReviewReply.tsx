import type { Review } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContentMenu } from '@/components/moderation/ContentMenu';
import { Text } from '@/components/ui/Text';

export function ReviewReply({ reply }: { reply: NonNullable<Review['reply']> }) {
  const { t } = useTranslation();
  const { removalReason } = reply;
  return (
    <View className="gap-1 rounded-xl bg-surface-muted p-3">
      <Text variant="caption" weight="semibold" tone="foreground">
        {t('reviews.reply.heading')}
      </Text>
      <Text tone="foreground-muted">{reply.text}</Text>
      {removalReason ? (
        <Text variant="caption" tone="danger">
          {t('reviews.reply.removed', { reason: t(`reviews.rejectionReasons.${removalReason}`) })}
        </Text>
      ) : (
        <View className="absolute right-0 top-0">
          <ContentMenu subject={{ subjectType: 'reply', subjectId: reply.id }} />
        </View>
      )}
    </View>
  );
}
