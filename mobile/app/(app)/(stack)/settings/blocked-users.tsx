import { SignInGate } from '@/components/account/SignInGate';
import { BlockedUsersScreen } from '@/components/screens/blocks/BlockedUsersScreen';

export default function BlockedUsersRoute() {
  return (
    <SignInGate>
      <BlockedUsersScreen />
    </SignInGate>
  );
}
