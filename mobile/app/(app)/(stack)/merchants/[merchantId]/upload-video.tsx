import { useLocalSearchParams } from 'expo-router';
import { SignInGate } from '@/components/account/SignInGate';
import { UploadVideoScreen } from '@/components/screens/videos/UploadVideoScreen';

export default function UploadVideoRoute() {
  const { merchantId } = useLocalSearchParams<{ merchantId: string }>();
  return (
    <SignInGate>
      <UploadVideoScreen merchantId={merchantId} />
    </SignInGate>
  );
}
