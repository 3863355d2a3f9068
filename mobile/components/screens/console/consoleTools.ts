import type { ManagedMerchant, MerchantService, StaffRole } from '@tandian/contracts';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bike from 'lucide-react-native/icons/bike';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Clock from 'lucide-react-native/icons/clock';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Medal from 'lucide-react-native/icons/medal';
import MessageSquare from 'lucide-react-native/icons/message-square';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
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

interface ConsoleToolGroup {
  name: keyof Translations['merchantConsole']['groups'];
  tools: ConsoleTool[];
}

const TOOL_GROUPS: ConsoleToolGroup[] = [
  {
    name: 'counter',
    tools: [
      { path: 'bookings', icon: CalendarCheck, role: 'staff', services: ['booking'] },
      { path: 'queue', icon: Users, role: 'staff', services: ['queue'] },
      { path: 'takeout-orders', icon: Bike, role: 'staff', services: ['takeout'] },
      { path: 'arrivals', icon: ConciergeBell, role: 'staff', services: ['hotel'] },
      { path: 'receipts', icon: ReceiptText, role: 'staff', services: ['scan_pay'] },
      { path: 'pay-code', icon: QrCode, role: 'staff', services: ['scan_pay'] },
      { path: 'members', icon: CreditCard, role: 'staff', services: ['membership'] },
      { path: 'reviews', icon: MessageSquare, role: 'staff' },
    ],
  },
  {
    name: 'selling',
    tools: [
      { path: 'deals', icon: Ticket, role: 'owner', services: ['deals'] },
      { path: 'promotions', icon: Tag, role: 'owner', services: ['scan_pay', 'takeout'] },
      { path: 'menu', icon: Utensils, role: 'owner', services: ['takeout'] },
      { path: 'delivery', icon: MapPinned, role: 'owner', services: ['takeout'] },
      { path: 'showtimes', icon: Clapperboard, role: 'owner', services: ['film'] },
      { path: 'rooms', icon: BedDouble, role: 'owner', services: ['hotel'] },
      { path: 'membership-levels', icon: Medal, role: 'owner', services: ['membership'] },
      { path: 'services', icon: ToggleRight, role: 'owner' },
    ],
  },
  {
    name: 'business',
    tools: [
      { path: 'statement', icon: ChartColumn, role: 'owner' },
      { path: 'profile', icon: Store, role: 'owner' },
      { path: 'hours', icon: Clock, role: 'owner' },
      { path: 'staff', icon: UserCog, role: 'owner' },
    ],
  },
];

function isToolAvailable({ role, services }: ConsoleTool, merchant: ManagedMerchant): boolean {
  return (
    (role === 'staff' || merchant.role === 'owner') &&
    (services?.some((service) => merchant.services.includes(service)) ?? true)
  );
}

export function listConsoleToolGroups(merchant: ManagedMerchant): ConsoleToolGroup[] {
  return TOOL_GROUPS.map(({ name, tools }) => ({
    name,
    tools: tools.filter((tool) => isToolAvailable(tool, merchant)),
  })).filter(({ tools }) => tools.length > 0);
}
