import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { nativeWatchServices } from '../services/nativeWatchServices';

jest.mock('expo-brightness', () => ({ restoreSystemBrightnessAsync: jest.fn(), setBrightnessAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

it('keeps the screen on at full brightness', async () => {
  await nativeWatchServices.display.maximizeBrightness();

  expect(setBrightnessAsync).toHaveBeenCalledWith(1);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

it('returns the brightness and the screen timeout to the system', async () => {
  await nativeWatchServices.display.restoreBrightness();

  expect(restoreSystemBrightnessAsync).toHaveBeenCalled();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});
