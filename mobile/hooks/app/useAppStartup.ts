import { focusManager, type QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { FONTS } from '@/constants/fonts';
import { useDeviceServices } from '@/services/deviceServices';
import { getDeviceLocale, i18n } from '@/services/i18n';
import type { SecureStorage } from '@/services/secureStorage';
import { eraseAccountState, loadPersistedStores } from '@/stores/createPersistedStore';
import { usePositionStore } from '@/stores/positionStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { readStoredSession, setSession, useSessionStore, writeStoredSession } from '@/stores/sessionStore';

async function restoreState(secureStorage: SecureStorage): Promise<void> {
  const [session] = await Promise.all([readStoredSession(secureStorage), loadPersistedStores()]);
  setSession(session);
}

/** Stores each new session, and erases an account's data when its session ends. */
function subscribeToSession(secureStorage: SecureStorage, queryClient: QueryClient): () => void {
  return useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (session !== previousSession) {
      void writeStoredSession(secureStorage, session);
    }
    if (previousSession && previousSession.user.id !== session?.user.id) {
      queryClient.removeQueries({ queryKey: [previousSession.user.id] });
      void eraseAccountState();
    }
  });
}

/** Loads fonts and stored state behind the splash screen. Returns whether the app can render. */
export function useAppStartup(queryClient: QueryClient): boolean {
  const { secureStorage, location } = useDeviceServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);
  const language = usePreferencesStore((preferences) => preferences.language);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreState(secureStorage).finally(() => setIsRestored(true));
  }, [secureStorage]);

  useEffect(
    () => (isRestored ? subscribeToSession(secureStorage, queryClient) : undefined),
    [isRestored, secureStorage, queryClient],
  );

  useEffect(() => {
    void i18n.changeLanguage(language === 'system' ? getDeviceLocale() : language);
  }, [language]);

  useEffect(() => {
    function refreshPosition() {
      void location.getPosition({ canPrompt: false }).then((position) => usePositionStore.setState({ position }));
    }
    refreshPosition();
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') {
        refreshPosition();
      }
    });
    return () => subscription.remove();
  }, [location]);

  useEffect(() => {
    if (isReady) {
      void hideAsync();
    }
  }, [isReady]);

  return isReady;
}
