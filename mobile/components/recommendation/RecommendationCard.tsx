import { CATEGORY_NAMES, formatDistance, type Recommendation } from '@tandian/contracts';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MerchantCover } from '@/components/merchant/MerchantCover';
import { useOpenStatus } from '@/components/merchant/useOpenStatus';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useLocale } from '@/hooks/app/useLocale';
import { useDismissMerchant } from '@/hooks/recommendations/useRecommendations';
import { showToast } from '@/stores/toastStore';
import { joinDetails } from '@/utils/joinDetails';

const LISTED_SERVICES = ['booking', 'queue', 'takeout', 'film', 'hotel'] as const;

/** The number of services that fit beside a deal on one line of a compact card. */
const COMPACT_SERVICE_COUNT = 2;

function ServiceBadges({ merchant, isCompact }: { merchant: Recommendation; isCompact: boolean }) {
  const { services, topDeal, currency } = merchant;
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const listedServices = LISTED_SERVICES.filter((service) => services.includes(service));
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {topDeal && (
        <Badge tone="accent" label={t('merchant.dealFrom', { price: formatPrice(topDeal.price, currency) })} />
      )}
      {listedServices.slice(0, isCompact ? COMPACT_SERVICE_COUNT : undefined).map((service) => (
        <Badge key={service} label={t(`merchant.services.${service}`)} />
      ))}
      {!topDeal && listedServices.length === 0 && <Badge label={t('recommendations.walkIn')} />}
    </View>
  );
}

/** `isCompact` is the fixed-width form for a row that scrolls sideways. */
export function RecommendationCard({ merchant, isCompact = false }: { merchant: Recommendation; isCompact?: boolean }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatPrice, getMerchantName } = useFormatters();
  const openStatus = useOpenStatus(merchant);
  const dismissMerchant = useDismissMerchant(() => showToast(t('recommendations.dismissed')));
  const { rating, avgSpend, distanceMeters, topDish, reason } = merchant;
  const [categoryId] = merchant.categoryIds;
  const name = getMerchantName(merchant);
  return (
    <View className={isCompact ? 'w-[300px]' : undefined}>
      <Card onPress={() => router.push(`/merchants/${merchant.id}`)} className="grow gap-0 overflow-hidden p-0">
        <MerchantCover merchant={merchant} className={`rounded-none ${isCompact ? 'h-32' : 'h-44'}`} />
        <View className="grow gap-1 p-3">
          <View className="flex-row items-center gap-2">
            <Text variant="item" numberOfLines={1} className="flex-1">
              {name}
            </Text>
            <Text variant="caption" tone={openStatus.isOpen ? 'success' : 'foreground-muted'}>
              {openStatus.label}
            </Text>
          </View>
          <View className="flex-row items-center gap-1">
            {rating !== null && <Icon icon={Star} size={13} tone="rating" isFilled />}
            <Text variant="caption" numberOfLines={1} className="flex-1">
              {joinDetails(
                rating?.toFixed(1) ?? t('merchant.noReviews'),
                avgSpend !== null && formatPrice(avgSpend, merchant.currency),
                distanceMeters !== null && formatDistance(distanceMeters),
                merchant.district ?? merchant.address,
              )}
            </Text>
          </View>
          <Text variant="caption" weight="medium" tone="foreground" numberOfLines={1}>
            {joinDetails(
              categoryId && CATEGORY_NAMES[categoryId][locale],
              topDish && t('recommendations.tryDish', { dish: topDish }),
            )}
          </Text>
          <ServiceBadges merchant={merchant} isCompact={isCompact} />
        </View>
        <View className="flex-row items-center gap-1.5 border-t border-border px-3 py-2.5">
          <Icon icon={Sparkles} size={14} tone="foreground-muted" />
          <Text variant="micro" tone="foreground-muted" numberOfLines={isCompact ? 1 : 2} className="flex-1">
            {t(`recommendations.reasons.${reason.kind}`, { name: getMerchantName(reason.merchant) })}
          </Text>
        </View>
      </Card>
      <View className="absolute right-2 top-2">
        <IconButton
          icon={EyeOff}
          variant="surface"
          label={t('recommendations.dismiss', { name })}
          onPress={() => dismissMerchant(merchant.id)}
        />
      </View>
    </View>
  );
}
