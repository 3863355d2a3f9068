import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconGrid } from '@/components/ui/IconGrid';

const ACTIVITY_LINKS = [
  { path: 'orders', icon: ReceiptText },
  { path: 'bookings', icon: CalendarCheck },
  { path: 'reviews', icon: MessageSquare },
  { path: 'saved', icon: Bookmark },
] as const;

export function ActivityGrid() {
  const { t } = useTranslation();
  const items = ACTIVITY_LINKS.map(({ path, icon }) => ({
    icon,
    label: t(`me.links.${path}`),
    onPress: () => router.push(`/${path}`),
  }));
  return (
    <Card className="px-1">
      <IconGrid columnCount={items.length} items={items} />
    </Card>
  );
}
