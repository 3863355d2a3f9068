import { type ModerationDecision, rejectionReasonSchema } from '@tandian/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';

interface DecisionButtonsProps {
  isPending: boolean;
  onDecide: (decision: ModerationDecision) => void;
}

export function DecisionButtons({ isPending, onDecide }: DecisionButtonsProps) {
  const { t } = useTranslation();
  const [isRejecting, setIsRejecting] = useState(false);
  return (
    <View className="flex-1 flex-row gap-2">
      <Button
        className="flex-1"
        size="small"
        variant="secondary"
        label={t('moderation.reject')}
        isDisabled={isPending}
        needsNetwork
        onPress={() => setIsRejecting(true)}
      />
      <Button
        className="flex-1"
        size="small"
        label={t('moderation.approve')}
        isLoading={isPending}
        needsNetwork
        onPress={() => onDecide({ status: 'published' })}
      />
      {isRejecting && (
        <OptionSheet
          title={t('moderation.chooseReason')}
          options={rejectionReasonSchema.options.map((value) => ({
            value,
            label: t(`reviews.rejectionReasons.${value}`),
          }))}
          onSelect={(reason) => onDecide({ status: 'rejected', reason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </View>
  );
}
