import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Car from 'lucide-react-native/icons/car';
import Database from 'lucide-react-native/icons/database';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserX from 'lucide-react-native/icons/user-x';
import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';

const LINKS = {
  addresses: { href: '/addresses', icon: MapPin },
  vehicles: { href: '/vehicles', icon: Car },
  watch: { href: '/settings/watches', icon: Watch },
  notifications: { href: '/settings/notifications', icon: Bell },
  personalization: { href: '/settings/personalization', icon: Sparkles },
  blockedUsers: { href: '/settings/blocked-users', icon: UserX },
  accountData: { href: '/settings/account', icon: Database },
};

export function LinkRows({ names }: { names: (keyof typeof LINKS)[] }) {
  const { t } = useTranslation();
  return names.map((name) => (
    <Row
      key={name}
      icon={LINKS[name].icon}
      title={t(`me.links.${name}`)}
      onPress={() => router.push(LINKS[name].href)}
    />
  ));
}
