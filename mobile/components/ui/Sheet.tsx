import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { ThemeScope } from './ThemeScope';
import { Toast } from './Toast';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top }}>
            <Pressable accessible={false} tabIndex={-1} onPress={onClose} className="min-h-11 flex-1" />
            <View className="shrink rounded-t-3xl border border-b-0 border-border bg-background">
              <View className="flex-row items-center justify-between gap-3 p-4 pb-2">
                <Heading className="shrink">{title}</Heading>
                <IconButton icon={X} label={t('common.close')} onPress={onClose} />
              </View>
              <ScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-3 px-4 pt-1" style={{ paddingBottom: insets.bottom + 16 }}>
                  {children}
                </View>
              </ScrollView>
            </View>
          </View>
        </KeyboardAvoidingView>
        <Toast />
      </ThemeScope>
    </Modal>
  );
}
