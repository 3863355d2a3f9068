import { SignInGate } from '@/components/account/SignInGate';
import { ProfileScreen } from '@/components/screens/me/ProfileScreen';

export default function ProfileRoute() {
  return (
    <SignInGate>
      <ProfileScreen />
    </SignInGate>
  );
}
