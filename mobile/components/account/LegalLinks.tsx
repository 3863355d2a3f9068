import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from '@/components/ui/TextButton';

export const LEGAL_DOCUMENTS = ['terms', 'privacy', 'ratings'] as const;

export function LegalLinks() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-5">
      {LEGAL_DOCUMENTS.map((document) => (
        <TextButton
          key={document}
          tone="foreground"
          label={t(`legal.${document}.title`)}
          onPress={() => router.push(`/legal/${document}`)}
        />
      ))}
    </View>
  );
}
