import { TextInput, View } from 'react-native';
import { createSocketPushGateway } from '@/services/push/socketPushGateway';
import { createFakeMap } from './fakeMap';
import { createFakeMedia } from './fakeMedia';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { server } from './server';

function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** A payment app whose buyer produces `outcome` at the provider, and which then reports `launchResult`. */
export function createPaymentLauncher(outcome = 'paid', launchResult = 'returned') {
  return {
    async launchPayment(orderId) {
      await server.settlePayment(orderId, outcome);
      return launchResult;
    },
  };
}

export function createTestServices(overrides = {}) {
  return {
    apiUrl: server.getTestServer().url,
    secureStorage: createMemoryStorage(),
    network: createFakeNetwork(),
    crashReporter: null,
    location: { getPosition: async () => null },
    camera: { requestPermission: async () => true, Viewfinder: (props) => <View testID="viewfinder" {...props} /> },
    DateTimePicker: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    paymentLauncher: createPaymentLauncher(),
    fileSharing: { shareTextFile: jest.fn(async () => undefined) },
    map: createFakeMap(),
    media: createFakeMedia(),
    push: createSocketPushGateway(server.getTestServer().url),
    notifications: createFakeNotifications(),
    ...overrides,
  };
}
