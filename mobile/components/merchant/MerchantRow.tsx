import type { MerchantReference } from '@tandian/contracts';
import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import { Row } from '@/components/ui/Row';
import { useFormatters } from '@/hooks/app/useFormatters';

/** A row that opens the merchant page. */
export function MerchantRow({ merchant }: { merchant: MerchantReference }) {
  const { getMerchantName } = useFormatters();
  return (
    <Row
      icon={Store}
      title={getMerchantName(merchant)}
      subtitle={merchant.address}
      onPress={() => router.push(`/merchants/${merchant.id}`)}
    />
  );
}
