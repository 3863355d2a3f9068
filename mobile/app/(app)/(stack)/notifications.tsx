import { SignInGate } from '@/components/account/SignInGate';
import { NotificationsScreen } from '@/components/screens/notifications/NotificationsScreen';

export default function NotificationsRoute() {
  return (
    <SignInGate>
      <NotificationsScreen />
    </SignInGate>
  );
}
