import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from '@/services/deviceServices';
import { usePositionStore } from '@/stores/positionStore';
import { useIsOnline } from './useIsOnline';

/** Refreshes queries and the position when the app returns to the foreground or to the network. */
export function useDeviceEvents(isRestored: boolean): void {
  const { location, network } = useDeviceServices();
  const isOnline = useIsOnline();
  const [isActive, setIsActive] = useState(true);

  useEffect(() => network.subscribe((isNowOnline) => onlineManager.setOnline(isNowOnline)), [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      setIsActive(state === 'active');
    });
    return () => subscription.remove();
  }, []);

  // Offline, the stored position stays, because the cached lists were requested with it.
  useEffect(() => {
    if (isRestored && isActive && isOnline) {
      void location.getPosition({ canPrompt: false }).then((position) => usePositionStore.setState({ position }));
    }
  }, [location, isRestored, isActive, isOnline]);
}
