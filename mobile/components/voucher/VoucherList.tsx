import { type Voucher, type VoucherStatus, voucherStatusSchema } from '@tandian/contracts';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnpaidOrders } from '@/components/order/UnpaidOrders';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { PagedList } from '@/components/ui/PagedList';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useVouchers } from '@/hooks/vouchers/useVouchers';
import { VoucherStatusBadge } from './VoucherStatusBadge';
import { VoucherSubtitle } from './VoucherSubtitle';

function VoucherCard({ voucher }: { voucher: Voucher }) {
  const { getMerchantName } = useFormatters();
  return (
    <Card onPress={() => router.push(`/vouchers/${voucher.id}`)} className="flex-row items-center p-2.5 pr-4">
      <Photo mediaId={voucher.merchant.coverMediaId} fallbackIcon={Ticket} className="h-20 w-20" />
      <View className="flex-1 gap-1">
        <Text variant="item" numberOfLines={2}>
          {voucher.title}
        </Text>
        <VoucherSubtitle subtitle={voucher.subtitle} variant="caption" tone="foreground" />
        <Text variant="caption" numberOfLines={1}>
          {getMerchantName(voucher.merchant)}
        </Text>
        <VoucherStatusBadge voucher={voucher} className="max-w-full self-start" />
      </View>
      {voucher.status === 'unused' && <Icon icon={QrCode} size={22} />}
    </Card>
  );
}

export function VoucherList() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<VoucherStatus>('unused');
  const vouchers = useVouchers(status);
  const statusOptions = voucherStatusSchema.options.map((value) => ({ value, label: t(`vouchers.status.${value}`) }));
  return (
    <PagedList
      query={vouchers}
      header={
        <>
          <ChipGroup options={statusOptions} value={status} onChange={setStatus} />
          <UnpaidOrders />
        </>
      }
      renderItem={(voucher) => <VoucherCard voucher={voucher} />}
      empty={{
        icon: Ticket,
        title: t('vouchers.empty'),
        message: t('vouchers.emptyHint'),
        action: { label: t('vouchers.findDeal'), onPress: () => router.navigate('/search') },
      }}
    />
  );
}
