import { formatCode, type WatchVoucher } from '@tandian/contracts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { useWatchFormatters } from '../../hooks/useWatchFormatters';
import { useWatchServices } from '../../services/watchServices';
import { Message } from '../ui/Message';
import { ScrollScreen } from '../ui/ScrollScreen';

function VoucherCode({ voucher, onBack }: { voucher: WatchVoucher; onBack: () => void }) {
  const { t } = useTranslation();
  const { getMerchantName } = useWatchFormatters();
  const { display } = useWatchServices();
  const { width, height } = useWindowDimensions();
  // The square inscribed in a round screen. The texts fit the segments around it, so they do not scale.
  const safeSquareSize = Math.floor(Math.min(width, height) / Math.SQRT2);

  useEffect(() => {
    void display.maximizeBrightness();
    return () => void display.restoreBrightness();
  }, [display]);

  return (
    <View className="flex-1 items-center justify-center">
      <Text
        variant="micro"
        tone="foreground-muted"
        allowFontScaling={false}
        numberOfLines={1}
        className="max-w-[48%] text-[11px] leading-[16px]"
      >
        {getMerchantName(voucher.merchant)}
      </Text>
      <QrCode value={voucher.code} label={t('vouchers.qrLabel')} size={safeSquareSize} />
      <Text variant="micro" weight="semibold" allowFontScaling={false} className="text-[11px] leading-[16px]">
        {formatCode(voucher.code)}
      </Text>
      <Pressable
        role="button"
        aria-label={t('back')}
        onPress={onBack}
        className="absolute left-0 h-full w-11 justify-center pl-1 active:opacity-60"
      >
        <Icon icon={ChevronLeft} />
      </Pressable>
    </View>
  );
}

/** `voucher` becomes undefined when it leaves the snapshot while this screen is open. */
export function VoucherScreen({ voucher, onBack }: { voucher: WatchVoucher | undefined; onBack: () => void }) {
  const { t } = useTranslation();
  if (voucher) {
    return <VoucherCode voucher={voucher} onBack={onBack} />;
  }
  return (
    <ScrollScreen title={t('vouchers.title')} onBack={onBack}>
      <Message icon={TicketCheck} text={t('vouchers.unavailable')} />
    </ScrollScreen>
  );
}
