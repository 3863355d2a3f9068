import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '@/stores/toastStore';
import { Text } from './Text';

const DISPLAY_DURATION_MS = 4000;

/** Displays the message of `showToast`. */
export function Toast() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <View className="pointer-events-none absolute inset-x-4 items-center" style={{ top: insets.top + 64 }}>
      <View role="alert" className="rounded-3xl bg-foreground px-5 py-3">
        <Text tone="background" weight="medium" className="text-center">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
