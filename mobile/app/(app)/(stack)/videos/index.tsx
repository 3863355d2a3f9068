import { SignInGate } from '@/components/account/SignInGate';
import { MyVideosScreen } from '@/components/screens/videos/MyVideosScreen';

export default function MyVideosRoute() {
  return (
    <SignInGate>
      <MyVideosScreen />
    </SignInGate>
  );
}
