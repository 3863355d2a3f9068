import type { WatchMerchant, WatchSnapshot } from '@tandian/contracts';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/app/useLocale';
import { useWatchFormatters } from '../../hooks/useWatchFormatters';
import { ListCard } from '../ui/ListCard';
import { Message } from '../ui/Message';
import { ScrollScreen } from '../ui/ScrollScreen';
import { StatusLine } from '../ui/StatusLine';

function MerchantCard({ merchant, onPress }: { merchant: WatchMerchant; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDistanceAndSpend, getMerchantName } = useWatchFormatters();
  const [topDish] = merchant.dishNames;
  return (
    <ListCard onPress={onPress}>
      <Text weight="semibold" numberOfLines={2} className="leading-[19px]">
        {getMerchantName(merchant)}
      </Text>
      <Text variant="micro" tone="foreground-muted">
        {formatDistanceAndSpend(merchant)}
      </Text>
      <View className="flex-row items-center gap-1.5">
        {merchant.deals.length > 0 && <Badge label={t('nearby.deal')} tone="accent" className="px-1.5 py-0" />}
        {topDish ? (
          <Text variant="micro" weight="regular" numberOfLines={1} className="flex-1">
            {topDish}
          </Text>
        ) : null}
      </View>
    </ListCard>
  );
}

interface NearbyScreenProps extends Omit<WatchSnapshot, 'vouchers'> {
  isLocating: boolean;
  isCached: boolean;
  onOpen: (merchant: WatchMerchant) => void;
  onBack: () => void;
}

export function NearbyScreen({
  city,
  isUserPosition,
  merchants,
  isLocating,
  isCached,
  onOpen,
  onBack,
}: NearbyScreenProps) {
  const { t } = useTranslation();
  const cityName = useLocale() === 'en' ? city?.name : city?.nameZh;
  return (
    <ScrollScreen title={t('nearby.title')} onBack={onBack}>
      {isCached && <StatusLine text={t('cached')} tone="warning" />}
      {isLocating && <StatusLine text={t('nearby.locating')} />}
      {city && !isUserPosition && <StatusLine text={t('nearby.fromCentre', { city: cityName })} />}
      {merchants.length === 0 && !isLocating && (
        <Message icon={MapPinOff} text={t(city ? 'nearby.empty' : 'nearby.noCity')} />
      )}
      {merchants.map((merchant) => (
        <MerchantCard key={merchant.id} merchant={merchant} onPress={() => onOpen(merchant)} />
      ))}
    </ScrollScreen>
  );
}
