import { useDateLocalizer } from '@/components/order/useDateLocalizer';
import { Text, type TextProps } from '@/components/ui/Text';

/** The showtime and seat of a ticket, or the dates of a stay. A deal's voucher has none. */
export function VoucherSubtitle({ subtitle, ...textProps }: TextProps & { subtitle: string | null }) {
  const localizeDates = useDateLocalizer();
  return subtitle ? <Text {...textProps}>{localizeDates(subtitle)}</Text> : null;
}
