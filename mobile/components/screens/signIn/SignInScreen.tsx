import { useEffect } from 'react';
import { SignInForm } from '@/components/account/SignInForm';
import { useSessionStore } from '@/stores/sessionStore';
import { navigateBack } from '@/utils/navigateBack';

function resumePendingAction() {
  const { pendingAction } = useSessionStore.getState();
  navigateBack();
  pendingAction?.();
}

export function SignInScreen() {
  // Leaving without signing in abandons the action.
  useEffect(() => () => useSessionStore.setState({ pendingAction: null }), []);
  return <SignInForm onSignedIn={resumePendingAction} />;
}
