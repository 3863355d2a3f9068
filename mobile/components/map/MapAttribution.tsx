import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from '@/components/ui/Text';

export function MapAttribution({ className }: { className?: string }) {
  const { t } = useTranslation();
  return (
    <View className={twMerge('rounded-md bg-surface px-1.5', className)}>
      <Text variant="micro" weight="regular" tone="foreground-muted" maxFontSizeMultiplier={1.2}>
        {t('map.attribution')}
      </Text>
    </View>
  );
}
