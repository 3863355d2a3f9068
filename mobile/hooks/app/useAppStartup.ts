import type { QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { FONTS } from '@/constants/fonts';
import { persistQueries, restoreQueries } from '@/http/queryPersistence';
import { useDeviceServices } from '@/services/deviceServices';
import { getDeviceLocale, i18n } from '@/services/i18n';
import type { SecureStorage } from '@/services/secureStorage';
import { eraseAccountState, loadPersistedStores } from '@/stores/createPersistedStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { getSession, readStoredSession, setSession, useSessionStore, writeStoredSession } from '@/stores/sessionStore';
import { useDeviceEvents } from './useDeviceEvents';

async function restoreState(secureStorage: SecureStorage, queryClient: QueryClient): Promise<void> {
  const [session] = await Promise.all([readStoredSession(secureStorage), loadPersistedStores()]);
  setSession(session);
  await restoreQueries(queryClient, session?.user.id ?? null);
}

/** Stores each new session and the account's responses, and erases an account's data when its session ends. */
function subscribeToSession(secureStorage: SecureStorage, queryClient: QueryClient): () => void {
  let stopPersisting = persistQueries(queryClient, getSession()?.user.id ?? null);
  const unsubscribe = useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (session !== previousSession) {
      void writeStoredSession(secureStorage, session);
    }
    if (session?.user.id === previousSession?.user.id) {
      return;
    }
    stopPersisting();
    stopPersisting = persistQueries(queryClient, session?.user.id ?? null);
    if (previousSession) {
      queryClient.removeQueries({ queryKey: [previousSession.user.id] });
      void eraseAccountState();
    }
  });
  return () => {
    unsubscribe();
    stopPersisting();
  };
}

/** Loads fonts and stored state behind the splash screen. Returns whether the app can render. */
export function useAppStartup(queryClient: QueryClient): boolean {
  const { secureStorage } = useDeviceServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);
  const language = usePreferencesStore((preferences) => preferences.language);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useDeviceEvents(isRestored);

  useEffect(() => {
    void restoreState(secureStorage, queryClient).finally(() => setIsRestored(true));
  }, [secureStorage, queryClient]);

  useEffect(
    () => (isRestored ? subscribeToSession(secureStorage, queryClient) : undefined),
    [isRestored, secureStorage, queryClient],
  );

  useEffect(() => {
    void i18n.changeLanguage(language === 'system' ? getDeviceLocale() : language);
  }, [language]);

  useEffect(() => {
    if (isReady) {
      void hideAsync();
    }
  }, [isReady]);

  return isReady;
}
