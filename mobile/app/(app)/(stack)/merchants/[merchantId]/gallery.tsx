import { useLocalSearchParams } from 'expo-router';
import { GalleryScreen } from '@/components/screens/gallery/GalleryScreen';

export default function GalleryRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return <GalleryScreen merchantId={merchantId} />;
}
