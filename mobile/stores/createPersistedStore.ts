import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `account` state is erased at sign-out. `device` state stays. */
type StoreScope = 'device' | 'account';

interface PersistedStoreOptions<State> {
  name: string;
  scope: StoreScope;
  /** Stored state that does not match is replaced by `initialState`. */
  schema: z.ZodType<State>;
  initialState: State;
  /** Entry n converts stored version n to n + 1. Append one whenever `schema` changes. */
  migrations?: ((state: unknown) => unknown)[];
}

const storeControls: { scope: StoreScope; rehydrateState(): Promise<void> | void; resetState(): void }[] = [];

export function createPersistedStore<State extends object>({
  name,
  scope,
  schema,
  initialState,
  migrations = [],
}: PersistedStoreOptions<State>) {
  const useStore = create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: `${scope}/${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      version: migrations.length,
      migrate: (storedState, version) =>
        migrations.slice(version).reduce((state, migrateState) => migrateState(state), storedState),
      merge: (storedState) => schema.safeParse(storedState).data ?? initialState,
    }),
  );
  storeControls.push({
    scope,
    rehydrateState: useStore.persist.rehydrate,
    resetState: () => useStore.setState(initialState, true),
  });
  return useStore;
}

export async function loadPersistedStores(): Promise<void> {
  await Promise.all(storeControls.map(async (controls) => controls.rehydrateState()));
}

/** Also removes the keys of stores that this launch has not loaded. */
export async function eraseAccountState(): Promise<void> {
  storeControls.filter(({ scope }) => scope === 'account').forEach((controls) => controls.resetState());
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith('account/')));
}
