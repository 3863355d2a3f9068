import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { FONTS } from '@/constants/fonts';
import type { SecureStorage } from '@/services/secureStorage';
import { loadPersistedStores } from '@/stores/createPersistedStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { loadWatchToken } from '../stores/accountStore';

async function loadStoredState(secureStorage: SecureStorage): Promise<void> {
  await loadPersistedStores();
  // The components shared with the phone read this preference, and a watch is always dark.
  usePreferencesStore.setState({ theme: 'dark' });
  await loadWatchToken(secureStorage);
}

/** Returns true once the fonts and the stored state have loaded. */
export function useWatchStartup(secureStorage: SecureStorage): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isStateLoaded, setIsStateLoaded] = useState(false);

  useEffect(() => {
    void loadStoredState(secureStorage).finally(() => setIsStateLoaded(true));
  }, [secureStorage]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return isStateLoaded && (areFontsLoaded || fontError !== null);
}
