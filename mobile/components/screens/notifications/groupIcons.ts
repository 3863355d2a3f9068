import type { NotificationGroup } from '@tandian/contracts';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import Watch from 'lucide-react-native/icons/watch';

export const GROUP_ICONS: Record<NotificationGroup, LucideIcon> = {
  queue: Users,
  bookings: CalendarCheck,
  orders: ReceiptText,
  vouchers: Ticket,
  content: MessageSquare,
  business: Store,
  watch: Watch,
};
