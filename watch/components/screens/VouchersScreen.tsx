import { formatDate, type WatchVoucher } from '@tandian/contracts';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { useDateLocalizer } from '@/components/order/useDateLocalizer';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/app/useLocale';
import { getServerTime } from '@/http/serverClock';
import { joinDetails } from '@/utils/joinDetails';
import { useWatchFormatters } from '../../hooks/useWatchFormatters';
import { ListCard } from '../ui/ListCard';
import { Message } from '../ui/Message';
import { ScrollScreen } from '../ui/ScrollScreen';
import { StatusLine } from '../ui/StatusLine';

function VoucherCard({ voucher, onPress }: { voucher: WatchVoucher; onPress: () => void }) {
  const { t } = useTranslation();
  const { getMerchantName } = useWatchFormatters();
  const localizeDates = useDateLocalizer();
  const { title, subtitle, merchant, unitIndex, unitCount } = voucher;
  const date = formatDate(voucher.validTo, useLocale(), getServerTime());
  return (
    <ListCard onPress={onPress}>
      <Text weight="semibold" numberOfLines={1} className="leading-[19px]">
        {getMerchantName(merchant)}
      </Text>
      <Text variant="micro" weight="regular" numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="micro" weight="regular">
          {localizeDates(subtitle)}
        </Text>
      ) : null}
      <Text variant="micro" tone="foreground-muted">
        {joinDetails(t('vouchers.validTo', { date }), unitCount > 1 && `${unitIndex + 1}/${unitCount}`)}
      </Text>
    </ListCard>
  );
}

interface VouchersScreenProps {
  vouchers: WatchVoucher[];
  isCached: boolean;
  onOpen: (voucherId: string) => void;
  onBack: () => void;
}

export function VouchersScreen({ vouchers, isCached, onOpen, onBack }: VouchersScreenProps) {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('vouchers.title')} onBack={onBack}>
      {isCached && <StatusLine text={t('cached')} tone="warning" />}
      {vouchers.length === 0 && <Message icon={Ticket} text={t('vouchers.empty')} />}
      {vouchers.map((voucher) => (
        <VoucherCard key={voucher.id} voucher={voucher} onPress={() => onOpen(voucher.id)} />
      ))}
    </ScrollScreen>
  );
}
