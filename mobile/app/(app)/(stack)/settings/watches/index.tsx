import { SignInGate } from '@/components/account/SignInGate';
import { WatchesScreen } from '@/components/screens/watch/WatchesScreen';

export default function WatchesRoute() {
  return (
    <SignInGate>
      <WatchesScreen />
    </SignInGate>
  );
}
