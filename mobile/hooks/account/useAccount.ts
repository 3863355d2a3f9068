import { accountEndpoints, type User } from '@tandian/contracts';
import { router } from 'expo-router';
import { getSession, setSession, useSessionStore } from '@/stores/sessionStore';
import { useEndpointMutation, useEndpointQuery } from '../api/useEndpoint';

/** Null for a guest. The stored session supplies the profile until the server answers. */
export function useCurrentUser(): User | null {
  const storedUser = useSessionStore((state) => state.session?.user ?? null);
  return useEndpointQuery(accountEndpoints.getProfile, {}).data ?? storedUser;
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== null);
}

export function useRequestSignInCode() {
  return useEndpointMutation(accountEndpoints.requestSignInCode, {
    meta: { isErrorHandled: true, keepsQueries: true },
  });
}

export function useVerifySignInCode(onSignedIn?: () => void) {
  return useEndpointMutation(accountEndpoints.verifySignInCode, {
    meta: { isErrorHandled: true, keepsQueries: true },
    onSuccess(session) {
      setSession(session);
      onSignedIn?.();
    },
  });
}

/** Runs `action` now, or for a guest after they have signed in. A whole screen uses `SignInGate` instead. */
export function runSignedIn(action: () => void): void {
  if (getSession()) {
    action();
  } else {
    useSessionStore.setState({ pendingAction: action });
    router.push('/sign-in');
  }
}
