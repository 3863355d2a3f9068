import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { NotificationBell } from '@/components/notification/NotificationBell';
import { Icon } from '@/components/ui/Icon';
import { SEARCH_BAR_CLASSES } from '@/components/ui/SearchInput';
import { Text } from '@/components/ui/Text';

export function HomeHeader({ cityName }: { cityName: string }) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center justify-between gap-3">
        <Pressable
          role="button"
          aria-label={t('home.changeCity', { cityName })}
          onPress={() => router.push('/cities')}
          className="min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
        >
          <Text variant="title" numberOfLines={1} className="shrink">
            {cityName}
          </Text>
          <Icon icon={ChevronDown} />
        </Pressable>
        <NotificationBell />
      </View>
      <Pressable
        role="button"
        onPress={() => router.navigate('/search')}
        className={`${SEARCH_BAR_CLASSES} active:opacity-70`}
      >
        <Icon icon={Search} size={18} tone="foreground-muted" />
        <Text tone="foreground-muted">{t('search.placeholder')}</Text>
      </Pressable>
    </>
  );
}
