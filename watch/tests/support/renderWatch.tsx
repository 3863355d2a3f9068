import { focusManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createTestServices } from '@/tests/support/createTestServices';
import { server } from '@/tests/support/server';
import { WatchApp } from '../../components/WatchApp';
import { i18n } from '../../services/i18n';
import { saveWatchToken } from '../../stores/accountStore';

/** Renders the watch app against the real server. With `user`, the watch starts paired to that account. */
export async function renderWatch({ user = null, position = null, locale = 'en' } = {}) {
  const { apiUrl, secureStorage } = createTestServices();
  const services = {
    apiUrl,
    deviceName: 'Pixel Watch',
    secureStorage,
    location: { getPosition: jest.fn(async () => position) },
    backHandler: { addEventListener: (eventName, listener) => DeviceEventEmitter.addListener(eventName, listener) },
    display: { maximizeBrightness: jest.fn(), restoreBrightness: jest.fn() },
  };
  if (user) {
    await saveWatchToken(services.secureStorage, (await server.createPairedWatch(user)).watchToken);
  }
  await i18n.changeLanguage(locale);
  render(<WatchApp services={services} />);
  return services;
}

/** Starts the app again with what it has stored. */
export function restartWatch(services) {
  screen.unmount();
  render(<WatchApp services={services} />);
}

export function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function returnToForeground() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

/** Fails every later request of this test. */
export function disconnectNetwork() {
  return jest.spyOn(XMLHttpRequest.prototype, 'send').mockImplementation(function () {
    this.onerror();
  });
}
