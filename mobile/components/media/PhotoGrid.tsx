import type { PhotoLink } from '@tandian/contracts';
import { View } from 'react-native';
import { PhotoButton } from './PhotoButton';

export function PhotoGrid({ photos }: { photos: PhotoLink[] }) {
  return (
    <View className="-m-[3px] flex-row flex-wrap">
      {photos.map((photo, index) => (
        <View key={`${index}/${photo.id}`} className="w-1/3 p-[3px]">
          <PhotoButton photos={photos} index={index} className="aspect-square" />
        </View>
      ))}
    </View>
  );
}
