import type { ReactNode } from 'react';
import { useIsSignedIn } from '@/hooks/account/useAccount';
import { SignInForm } from './SignInForm';

/** Shows sign-in instead of a screen that needs an account, and then that screen. */
export function SignInGate({ children }: { children: ReactNode }) {
  return useIsSignedIn() ? children : <SignInForm />;
}
