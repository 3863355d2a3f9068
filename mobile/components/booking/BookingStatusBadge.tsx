import type { Booking } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeTone } from '@/components/ui/Badge';

const STATUS_TONES: Record<Booking['status'], BadgeTone> = {
  pending: 'warning',
  confirmed: 'success',
  declined: 'danger',
  cancelled: 'foreground-muted',
  no_show: 'foreground-muted',
};

export function BookingStatusBadge({ status }: { status: Booking['status'] }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`bookings.statuses.${status}`)} />;
}
