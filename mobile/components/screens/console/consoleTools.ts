import type { ManagedMerchant, MerchantService, StaffRole } from '@tandian/contracts';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Medal from 'lucide-react-native/icons/medal';
import MessageSquare from 'lucide-react-native/icons/message-square';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Users from 'lucide-react-native/icons/users';
import type { Translations } from '@/locales/translations';

interface ConsoleTool {
  /** The route under `/console/[merchantId]`, which is also the key of its label. */
  path: keyof Translations['merchantConsole']['tools'];
  icon: LucideIcon;
  /** The lowest role that can use the tool. */
  role: StaffRole;
  /** The tool appears when any of these is enabled. */
  services?: MerchantService[];
}

const CONSOLE_TOOLS: ConsoleTool[] = [
  { path: 'bookings', icon: CalendarCheck, role: 'staff', services: ['booking'] },
  { path: 'queue', icon: Users, role: 'staff', services: ['queue'] },
  { path: 'receipts', icon: ReceiptText, role: 'staff', services: ['scan_pay'] },
  { path: 'pay-code', icon: QrCode, role: 'staff', services: ['scan_pay'] },
  { path: 'members', icon: CreditCard, role: 'staff', services: ['membership'] },
  { path: 'reviews', icon: MessageSquare, role: 'staff' },
  { path: 'statement', icon: ChartColumn, role: 'owner' },
  { path: 'deals', icon: Ticket, role: 'owner', services: ['deals'] },
  { path: 'promotions', icon: Tag, role: 'owner', services: ['scan_pay', 'takeout'] },
  { path: 'membership-levels', icon: Medal, role: 'owner', services: ['membership'] },
  { path: 'services', icon: ToggleRight, role: 'owner' },
];

export function listConsoleTools(merchant: ManagedMerchant): ConsoleTool[] {
  return CONSOLE_TOOLS.filter(
    ({ role, services }) =>
      (role === 'staff' || merchant.role === 'owner') &&
      (services?.some((service) => merchant.services.includes(service)) ?? true),
  );
}
