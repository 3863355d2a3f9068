import path from 'node:path';
import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { DeviceServicesContext } from '@/services/deviceServices';
import { useCityStore } from '@/stores/cityStore';
import { setSession, writeStoredSession } from '@/stores/sessionStore';
import { hideToast } from '@/stores/toastStore';
import { createTestServices } from './createTestServices';
import { server } from './server';

const routeContext = getMockContext(path.join(__dirname, '../../app'));
// Loading the routes now keeps their transformation out of the first test's timeout.
routeContext.keys().forEach(routeContext);

function launchApp(url, services) {
  setSession(null);
  hideToast();
  render(
    <DeviceServicesContext value={services}>
      <ExpoRoot context={routeContext} location={url} />
    </DeviceServicesContext>,
  );
}

/**
 * Renders the real route tree at `url`, against the real server. `cityId: null` is a first launch, and `services`
 * replaces members of the test DeviceServices.
 */
export async function renderApp(
  url,
  { user = null, cityId = server.CITY_IDS.shanghai, services: overrides = {} } = {},
) {
  const services = createTestServices(overrides);
  await writeStoredSession(services.secureStorage, user?.session ?? null);
  useCityStore.setState({ city: cityId && (await server.fetchCity(cityId)) });
  launchApp(url, services);
  return {
    services,
    /** Starts the app again with what it has stored. */
    restartApp(restartUrl = url) {
      screen.unmount();
      launchApp(restartUrl, services);
    },
  };
}
