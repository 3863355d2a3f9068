import type { MerchantPage } from '@tandian/contracts';
import { router } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bike from 'lucide-react-native/icons/bike';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const SERVICE_ACTIONS = [
  { service: 'booking', path: 'book', icon: CalendarCheck },
  { service: 'queue', path: 'queue', icon: Users },
  { service: 'takeout', path: 'takeout', icon: Bike },
  { service: 'film', path: 'showtimes', icon: Clapperboard },
  { service: 'hotel', path: 'rooms', icon: BedDouble },
  { service: 'membership', path: 'membership', icon: CreditCard },
] as const;

export function ServiceButtons({ merchant }: { merchant: MerchantPage }) {
  const { t } = useTranslation();
  const actions = SERVICE_ACTIONS.filter(({ service }) => merchant.services.includes(service));
  if (actions.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(({ service, path, icon }) => (
        <Pressable
          key={service}
          role="button"
          onPress={() => router.push(`/merchants/${merchant.id}/${path}`)}
          className="grow items-center gap-1 rounded-2xl bg-surface-muted py-3 active:opacity-60"
          style={{ flexBasis: actions.length > 4 ? '30%' : '20%' }}
        >
          <Icon icon={icon} />
          <Text variant="caption" weight="medium" tone="foreground">
            {t(`merchant.services.${service}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
