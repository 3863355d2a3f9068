import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function ForbiddenScreen() {
  const { t } = useTranslation();
  return (
    <Screen title="">
      <EmptyState
        icon={Lock}
        title={t('errors.forbidden')}
        action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
