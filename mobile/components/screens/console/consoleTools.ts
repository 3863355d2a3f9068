import type { ManagedMerchant, MerchantService, StaffRole } from '@tandian/contracts';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageSquare from 'lucide-react-native/icons/message-square';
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
  { path: 'reviews', icon: MessageSquare, role: 'staff' },
  { path: 'deals', icon: Ticket, role: 'owner', services: ['deals'] },
  { path: 'services', icon: ToggleRight, role: 'owner' },
];

export function listConsoleTools(merchant: ManagedMerchant): ConsoleTool[] {
  return CONSOLE_TOOLS.filter(
    ({ role, services }) =>
      (role === 'staff' || merchant.role === 'owner') &&
      (services?.some((service) => merchant.services.includes(service)) ?? true),
  );
}
