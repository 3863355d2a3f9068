import type { PhotoLink } from '@tandian/contracts';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { MediaLabel } from './MediaLabel';
import { PhotoPager } from './PhotoPager';

/** Zooms towards the fingers during a pinch, and returns to its size afterwards. */
function ZoomablePhoto({ photo, label }: { photo: PhotoLink; label: string }) {
  const { width, height } = useWindowDimensions();
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onUpdate((event) => {
      const zoom = Math.max(1, event.scale);
      scale.setValue(zoom);
      offset.setValue({ x: (width / 2 - event.focalX) * (zoom - 1), y: (height / 2 - event.focalY) * (zoom - 1) });
    })
    .onEnd(() => {
      Animated.spring(scale, { toValue: 1, useNativeDriver: true }).start();
      Animated.spring(offset, { toValue: { x: 0, y: 0 }, useNativeDriver: true }).start();
    });
  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false} className="flex-1">
        <Animated.View style={{ flex: 1, transform: [...offset.getTranslateTransform(), { scale }] }}>
          <Image
            source={{ uri: photo.url }}
            placeholder={{ uri: photo.thumbnailUrl }}
            contentFit="contain"
            placeholderContentFit="contain"
            accessible
            accessibilityLabel={label}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

interface PhotoViewerProps {
  photos: PhotoLink[];
  initialIndex: number;
  onClose: () => void;
}

/** A full-screen viewer. It is open while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('media.photos')}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeScope>
          <StatusBar style="light" />
          <View className="flex-1 bg-ink">
            <PhotoPager
              photos={photos}
              height={height}
              initialIndex={initialIndex}
              onIndexChange={setCurrentIndex}
              renderPhoto={(photo, index) => (
                <ZoomablePhoto photo={photo} label={t('media.photo', { number: index + 1 })} />
              )}
            />
            <View className="absolute inset-x-4 flex-row items-center justify-between" style={{ top: insets.top + 8 }}>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
              <MediaLabel text={`${currentIndex + 1} / ${photos.length}`} />
            </View>
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
