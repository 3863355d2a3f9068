import type { DeliveryTerms } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { joinDetails } from '@/utils/joinDetails';

export function DeliveryTermsSummary({ terms, currency }: { terms: DeliveryTerms; currency: string }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { leadMinutes, minSubtotal, deliveryFee, isSecondHalfPrice, freeDeliveryMinSubtotal } = terms;
  const isAlwaysFree = deliveryFee === 0 || freeDeliveryMinSubtotal === 0;
  const hasFreeDeliveryOffer = !isAlwaysFree && freeDeliveryMinSubtotal !== null;
  return (
    <View className="gap-1.5">
      <Text variant="caption">
        {joinDetails(
          t('takeout.leadTime', { leadMinutes }),
          minSubtotal > 0 && t('takeout.minimum', { amount: formatPrice(minSubtotal, currency) }),
          isAlwaysFree ? t('takeout.freeDelivery') : t('takeout.fee', { amount: formatPrice(deliveryFee, currency) }),
        )}
      </Text>
      {(isSecondHalfPrice || hasFreeDeliveryOffer) && (
        <View className="flex-row flex-wrap gap-1.5">
          {isSecondHalfPrice && <Badge tone="accent" label={t('takeout.secondHalfPrice')} />}
          {hasFreeDeliveryOffer && (
            <Badge
              tone="accent"
              label={t('takeout.freeDeliveryFrom', { amount: formatPrice(freeDeliveryMinSubtotal, currency) })}
            />
          )}
        </View>
      )}
    </View>
  );
}
