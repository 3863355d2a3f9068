import Bugsnag from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { getCurrentPositionAsync } from 'expo-location';
import { startCrashReporter } from '@/services/crashReporter';
import { createNativeServices } from '@/services/nativeServices';
import { pressButton, pressControl } from './support/actions';
import { createFakeNetwork } from './support/fakeNetwork';
import { renderApp } from './support/renderApp';
import { server } from './support/server';

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: {
    expoConfig: {
      scheme: 'tandian',
      extra: { apiUrl: globalThis.serverHelpers.getTestServer().url, bugsnagApiKey: 'key' },
    },
  },
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 31.2342, longitude: 121.4431 } })),
}));
jest.mock(
  'expo-notifications',
  () =>
    new Proxy(
      { __esModule: true },
      {
        // Every function succeeds, and every subscription can be removed.
        get: (module, name) =>
          (module[name] ??= jest.fn(() => (String(name).startsWith('add') ? { remove: jest.fn() } : null))),
      },
    ),
);
jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@maplibre/maplibre-react-native', () => ({ Map: 'Map', Marker: 'Marker', Camera: 'Camera' }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'Map', Marker: 'Marker', UrlTile: 'UrlTile' }));
jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('@uiw/react-native-alipay', () => ({}));
jest.mock('expo-native-wechat', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));

const nativeServices = createNativeServices();

function startReporter(network = createFakeNetwork()) {
  startCrashReporter('key', network);
  const event = {
    setUser: jest.fn(),
    device: { id: 'device' },
    errors: [{ errorMessage: 'GET /violations?plate=A12345 failed' }],
  };
  return { options: Bugsnag.start.mock.lastCall[0], event };
}

describe('production DeviceServices', () => {
  it('runs the app with the stored session, the position and the native map', async () => {
    await server.createMerchant();
    await renderApp('/me', { user: await server.createUser({ nickname: 'Alice' }), services: nativeServices });
    await screen.findByText('Alice');

    await pressControl('tab', 'Home');
    await pressButton('Pepper House');

    await screen.findByLabelText('Copy address');
    expect(await screen.findByText(/1\.0 km$/)).toBeOnTheScreen();
  });

  it('probes reachability at our own server', () => {
    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: `${nativeServices.apiUrl}/health` }),
    );
  });

  it('gives up on a position after 10 seconds', async () => {
    jest.useFakeTimers();
    getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));

    const position = nativeServices.location.getPosition({ canPrompt: false });
    await jest.advanceTimersByTimeAsync(10_000);
    jest.useRealTimers();

    expect(await position).toBeNull();
  });
});

describe('crash reports', () => {
  it('does not start without a key', () => {
    expect(startCrashReporter(undefined, createFakeNetwork())).toBeNull();
  });

  it.each([true, false])('sends a report only when online is %s', (isOnline) => {
    const network = createFakeNetwork();
    const { options, event } = startReporter(network);

    network.setOnline(isOnline);

    expect(options.onError(event)).toBe(isOnline);
  });

  it('sends no query string, breadcrumb or device id', () => {
    const { options, event } = startReporter();

    options.onError(event);

    expect(options.enabledBreadcrumbTypes).toEqual([]);
    expect(event).toMatchObject({ device: { id: undefined }, errors: [{ errorMessage: 'GET /violations failed' }] });
  });
});
