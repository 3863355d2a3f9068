import { accountEndpoints } from '@tandian/contracts';
import { useEffect } from 'react';
import type { ApiClient } from '@/http/apiClient';
import { useDeviceServices } from '@/services/deviceServices';
import type { SecureStorage } from '@/services/secureStorage';
import { getSession, setSession } from '@/stores/sessionStore';
import { useApiClient } from '../api/useApiClient';
import { useIsOnline } from '../app/useIsOnline';

/** Holds the refresh token of a session that ended on this phone, until the server has revoked it. */
const ENDED_SESSION_KEY = 'endedSession.v1';

async function revokeEndedSession(apiClient: ApiClient, secureStorage: SecureStorage): Promise<void> {
  try {
    const refreshToken = await secureStorage.getItem(ENDED_SESSION_KEY);
    if (refreshToken) {
      await apiClient.callEndpoint(accountEndpoints.signOut, { body: { refreshToken } });
      await secureStorage.removeItem(ENDED_SESSION_KEY);
    }
  } catch {
    // The token stays stored, and the next launch or reconnection tries again.
  }
}

/** Signs out on this phone at once, even when the server cannot be reached. */
export function useSignOut(): () => void {
  const apiClient = useApiClient();
  const { secureStorage } = useDeviceServices();
  return () => {
    const session = getSession();
    setSession(null);
    if (session) {
      void secureStorage
        .setItem(ENDED_SESSION_KEY, session.refreshToken)
        .then(() => revokeEndedSession(apiClient, secureStorage));
    }
  };
}

/** Completes a sign-out that happened offline, which also unpairs that session's watches. */
export function usePendingSignOut(): void {
  const apiClient = useApiClient();
  const { secureStorage } = useDeviceServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) {
      void revokeEndedSession(apiClient, secureStorage);
    }
  }, [apiClient, secureStorage, isOnline]);
}
