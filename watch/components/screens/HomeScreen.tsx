import Ticket from 'lucide-react-native/icons/ticket';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { PillButton } from '../ui/PillButton';

interface HomeScreenProps {
  voucherCount: number;
  onOpen: (routeName: 'vouchers' | 'nearby') => void;
}

export function HomeScreen({ voucherCount, onOpen }: HomeScreenProps) {
  const { t } = useTranslation();
  return (
    <View className="w-4/5 flex-1 justify-center gap-1.5 self-center pb-6">
      <Text role="heading" variant="section" weight="accent" maxFontSizeMultiplier={1.2} className="text-center">
        {t('appName')}
      </Text>
      <PillButton
        icon={Ticket}
        label={t('vouchers.title')}
        detail={t('vouchers.unusedCount', { count: voucherCount })}
        onPress={() => onOpen('vouchers')}
      />
      <PillButton icon={Utensils} label={t('nearby.title')} variant="muted" onPress={() => onOpen('nearby')} />
    </View>
  );
}
