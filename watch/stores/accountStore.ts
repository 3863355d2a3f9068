import { watchSnapshotSchema } from '@tandian/contracts';
import { z } from 'zod';
import { create } from 'zustand';
import type { SecureStorage } from '@/services/secureStorage';
import { createPersistedStore, eraseAccountState } from '@/stores/createPersistedStore';

const TOKEN_KEY = 'watchToken.v1';

export const useTokenStore = create<{ watchToken: string | null }>(() => ({ watchToken: null }));

export const useSnapshotStore = createPersistedStore({
  name: 'watchSnapshot',
  scope: 'account',
  schema: z.object({ snapshot: watchSnapshotSchema.nullable() }),
  initialState: { snapshot: null },
});

export async function loadWatchToken(secureStorage: SecureStorage): Promise<void> {
  const watchToken = await secureStorage.getItem(TOKEN_KEY);
  // The system can reset the keystore, and the next account must not see this snapshot.
  if (watchToken === null) {
    await eraseAccountState();
  }
  useTokenStore.setState({ watchToken });
}

export async function saveWatchToken(secureStorage: SecureStorage, watchToken: string): Promise<void> {
  await secureStorage.setItem(TOKEN_KEY, watchToken);
  useTokenStore.setState({ watchToken });
}

export async function eraseWatchAccount(secureStorage: SecureStorage): Promise<void> {
  useTokenStore.setState({ watchToken: null });
  await eraseAccountState();
  await secureStorage.removeItem(TOKEN_KEY);
}
