import type { PhotoLink } from '@tandian/contracts';
import type { ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

interface PhotoPagerProps {
  photos: PhotoLink[];
  height: number;
  initialIndex?: number;
  onIndexChange: (index: number) => void;
  renderPhoto: (photo: PhotoLink, index: number) => ReactNode;
}

/** Pages sideways through photos at the full width of the window. */
export function PhotoPager({ photos, height, initialIndex, onIndexChange, renderPhoto }: PhotoPagerProps) {
  const { width } = useWindowDimensions();
  return (
    <FlatList
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      data={photos}
      keyExtractor={(photo, index) => `${index}/${photo.id}`}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
      onScroll={({ nativeEvent }) => onIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
      renderItem={({ item, index }) => <View style={{ width, height }}>{renderPhoto(item, index)}</View>}
    />
  );
}
