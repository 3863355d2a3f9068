import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { createContext, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigateBack } from '@/utils/navigateBack';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The height of whatever floats over the bottom of a screen: the home indicator, and in a tab the tab bar. */
export const BottomInsetContext = createContext<number | null>(null);

export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(BottomInsetContext) ?? insets.bottom;
}

export interface ScreenFrameProps {
  /** Shows the standard header with a back button. */
  title?: string;
  headerRight?: ReactNode;
  /** The main action, pinned above the keyboard. */
  footer?: ReactNode;
  /** Lets the content extend under the status bar. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

export function BackButton({ variant }: { variant?: 'muted' | 'surface' }) {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t('common.back')} variant={variant} onPress={navigateBack} />;
}

/** The header, safe areas and footer, around content that scrolls by itself. */
export function ScreenFrame({ title, headerRight, footer, isEdgeToEdge = false, children }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: isEdgeToEdge ? 0 : insets.top }}>
      {title !== undefined && (
        <View className="flex-row items-center gap-2 px-4 py-2">
          <BackButton />
          <Text role={title ? 'heading' : undefined} variant="item" numberOfLines={1} className="flex-1 text-center">
            {title}
          </Text>
          <View className="min-w-11 items-end">{headerRight}</View>
        </View>
      )}
      <BottomInsetContext value={footer ? 0 : bottomInset}>
        <View className="flex-1">{children}</View>
      </BottomInsetContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="gap-2 border-t border-border bg-surface px-4 pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
