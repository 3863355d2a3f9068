import { useLocalSearchParams } from 'expo-router';
import { VideoScreen } from '@/components/screens/videos/VideoScreen';

export default function VideoRoute() {
  const { videoId } = useLocalSearchParams<{ videoId: string }>();
  return <VideoScreen videoId={videoId} />;
}
