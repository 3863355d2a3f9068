import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** A short row that scrolls sideways across the screen's gutters. */
export function HorizontalScroll({ children }: { children: ReactNode }) {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
