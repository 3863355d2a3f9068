import type { WatchMerchant } from '@tandian/contracts';
import Check from 'lucide-react-native/icons/check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useHandoff } from '../../hooks/useHandoff';
import { useWatchFormatters } from '../../hooks/useWatchFormatters';
import { ListCard } from '../ui/ListCard';
import { PillButton } from '../ui/PillButton';
import { ScrollScreen } from '../ui/ScrollScreen';
import { StatusLine } from '../ui/StatusLine';

function DetailCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <ListCard>
      <Text variant="micro" tone="foreground-muted">
        {title}
      </Text>
      {children}
    </ListCard>
  );
}

export function MerchantScreen({ merchant, onBack }: { merchant: WatchMerchant; onBack: () => void }) {
  const { t } = useTranslation();
  const { formatDistanceAndSpend, formatError, formatPrice, getMerchantName } = useWatchFormatters();
  const handoff = useHandoff();
  const { rating, address, dishNames, deals, currency } = merchant;
  return (
    <ScrollScreen title={t('back')} onBack={onBack}>
      <View className="items-center gap-0.5 pb-1.5">
        <Text role="heading" variant="item" className="text-center">
          {getMerchantName(merchant)}
        </Text>
        <View className="flex-row items-center gap-1">
          {rating !== null && <Icon icon={Star} size={13} tone="rating" isFilled />}
          <Text variant="caption" weight="semibold" tone="foreground">
            {rating?.toFixed(1) ?? t('merchant.noReviews')}
          </Text>
        </View>
        <Text variant="micro" tone="foreground-muted" className="text-center">
          {formatDistanceAndSpend(merchant)}
        </Text>
      </View>
      <DetailCard title={t('merchant.address')}>
        <Text variant="caption" tone="foreground">
          {address ?? t('merchant.addressUnknown')}
        </Text>
      </DetailCard>
      {dishNames.length > 0 && (
        <DetailCard title={t('merchant.dishes')}>
          <Text variant="caption" tone="foreground">
            {dishNames.join('\n')}
          </Text>
        </DetailCard>
      )}
      {deals.length > 0 && (
        <DetailCard title={t('merchant.deals')}>
          {deals.map((deal) => (
            <View key={deal.id} className="pb-1">
              <Text variant="caption" tone="foreground" numberOfLines={2}>
                {deal.title}
              </Text>
              <Text variant="caption" weight="bold" tone="accent">
                {formatPrice(deal.price, currency)}
              </Text>
            </View>
          ))}
        </DetailCard>
      )}
      <PillButton
        icon={handoff.isSuccess ? Check : Smartphone}
        label={t(handoff.isSuccess ? 'merchant.sent' : 'merchant.openOnPhone')}
        variant={handoff.isSuccess ? 'muted' : 'primary'}
        isLoading={handoff.isPending}
        onPress={() => handoff.mutate(merchant.id)}
      />
      {handoff.error && <StatusLine text={formatError(handoff.error)} tone="danger" />}
    </ScrollScreen>
  );
}
