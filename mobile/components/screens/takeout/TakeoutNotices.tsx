import type { Menu } from '@tandian/contracts';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useDeliveryOptions, usePricedCart } from '@/hooks/takeout/useMenus';
import { setCartLines, useCartLines } from '@/stores/cartStore';

/** Says when the merchant cannot deliver now, and when the cart has lines that are no longer on sale. */
export function TakeoutNotices({ menu }: { menu: Menu }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { id: merchantId, timeZone } = menu.merchant;
  const storedLines = useCartLines(merchantId);
  const { lines } = usePricedCart(menu);
  const {
    canDeliverNow,
    times: [nextTime],
  } = useDeliveryOptions(menu);
  return (
    <>
      {!canDeliverNow && (
        <Notice
          icon={Clock}
          message={
            nextTime ? t('takeout.nextDelivery', { time: formatDateTime(nextTime, timeZone) }) : t('takeout.noDelivery')
          }
        />
      )}
      {lines.length < storedLines.length && (
        <Notice
          tone="warning"
          message={t('takeout.unavailableLines')}
          action={{ label: t('takeout.acknowledge'), onPress: () => setCartLines(merchantId, lines) }}
        />
      )}
    </>
  );
}
