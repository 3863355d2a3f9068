import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useDeviceServices } from '@/services/deviceServices';

/** Replaces the whole app after a rendering error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter } = useDeviceServices();

  useEffect(() => {
    crashReporter?.reportError(error);
    void hideAsync();
  }, [crashReporter, error]);

  return (
    <ThemeScope>
      <View className="flex-1 justify-center bg-background">
        <EmptyState
          icon={TriangleAlert}
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.restart'), onPress: () => void retry() }}
        />
      </View>
    </ThemeScope>
  );
}
