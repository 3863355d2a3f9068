import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Every key and value of AsyncStorage, as one text. */
export async function dumpStorage() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}

export function waitUntilStored(text) {
  return waitFor(async () => expect(await dumpStorage()).toContain(text));
}
