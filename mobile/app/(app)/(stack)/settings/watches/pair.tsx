import { SignInGate } from '@/components/account/SignInGate';
import { PairWatchScreen } from '@/components/screens/watch/PairWatchScreen';

export default function PairWatchRoute() {
  return (
    <SignInGate>
      <PairWatchScreen />
    </SignInGate>
  );
}
