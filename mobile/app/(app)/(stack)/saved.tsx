import { SignInGate } from '@/components/account/SignInGate';
import { SavedMerchantsScreen } from '@/components/screens/saves/SavedMerchantsScreen';

export default function SavedMerchantsRoute() {
  return (
    <SignInGate>
      <SavedMerchantsScreen />
    </SignInGate>
  );
}
