import type { MerchantPage } from '@tandian/contracts';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';

export function MerchantFooter({ merchant }: { merchant: MerchantPage }) {
  const { t } = useTranslation();
  const basisPoints = merchant.promotions.scanDiscountBasisPoints;
  if (merchant.isStaff) {
    return (
      <Button
        variant="secondary"
        icon={Store}
        label={t('me.merchantConsole')}
        onPress={() => router.push(`/console/${merchant.id}`)}
      />
    );
  }
  return (
    <View className="flex-row gap-2">
      <Button
        className="flex-1"
        variant="secondary"
        icon={PenLine}
        label={t('merchant.review')}
        onPress={() => router.push(`/merchants/${merchant.id}/write-review`)}
      />
      {merchant.services.includes('scan_pay') && (
        <Button
          className="flex-1 px-3"
          label={basisPoints ? t('scan.payWithDiscount', { percentage: basisPoints / 100 }) : t('scan.payBill')}
          needsNetwork
          onPress={() => router.push(`/merchants/${merchant.id}/pay`)}
        />
      )}
    </View>
  );
}
