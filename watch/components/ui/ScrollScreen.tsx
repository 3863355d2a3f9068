import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

/** Shares of the screen's size. They let the first and last items scroll clear of a round screen's edge. */
const INSET_RATIOS = { horizontal: 0.07, top: 0.06, bottom: 0.28 };

interface ScrollScreenProps {
  title: string;
  onBack: () => void;
  children: ReactNode;
}

/** The title is also the back button, because the system's back swipe closes the whole app. */
export function ScrollScreen({ title, onBack, children }: ScrollScreenProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = {
    paddingHorizontal: width * INSET_RATIOS.horizontal,
    paddingTop: height * INSET_RATIOS.top,
    paddingBottom: height * INSET_RATIOS.bottom,
  };
  return (
    <ScrollView contentContainerStyle={insets}>
      <Pressable
        role="button"
        aria-label={t('back')}
        onPress={onBack}
        className="min-h-11 flex-row items-center justify-center pr-2 active:opacity-60"
      >
        <Icon icon={ChevronLeft} size={16} tone="foreground-muted" />
        <Text variant="caption" weight="semibold" tone="foreground" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
      </Pressable>
      <View className="gap-1">{children}</View>
    </ScrollView>
  );
}
