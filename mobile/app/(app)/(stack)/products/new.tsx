import { SignInGate } from '@/components/account/SignInGate';
import { NewProductScreen } from '@/components/screens/products/NewProductScreen';

export default function NewProductRoute() {
  return (
    <SignInGate>
      <NewProductScreen />
    </SignInGate>
  );
}
