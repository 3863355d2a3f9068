import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, PropsWithChildren } from 'react';
import { type DeviceServices, DeviceServicesContext } from './services/deviceServices';

/** Starts the app with the given adapters. Each entry point calls it once, and can draw around it with `Wrapper`. */
export function registerApp(services: DeviceServices, Wrapper?: ComponentType<PropsWithChildren>): void {
  void preventAutoHideAsync();
  const routeContext = require.context('./app');
  registerRootComponent(() => (
    <DeviceServicesContext value={services}>
      <ExpoRoot context={routeContext} wrapper={Wrapper} />
    </DeviceServicesContext>
  ));
}
