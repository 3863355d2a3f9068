import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';

export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: rowCount }, (_value, index) => (
        <Card key={index} className="flex-row p-2.5">
          <View className="h-20 w-20 rounded-xl bg-surface-muted" />
          <View className="flex-1 justify-center gap-3">
            <View className="h-4 w-2/3 rounded-full bg-surface-muted" />
            <View className="h-3 w-5/6 rounded-full bg-surface-muted" />
            <View className="h-3 w-1/3 rounded-full bg-surface-muted" />
          </View>
        </Card>
      ))}
    </View>
  );
}
