import { SignInGate } from '@/components/account/SignInGate';
import { NotificationSettingsScreen } from '@/components/screens/notifications/NotificationSettingsScreen';

export default function NotificationSettingsRoute() {
  return (
    <SignInGate>
      <NotificationSettingsScreen />
    </SignInGate>
  );
}
