import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

const MAX_ENTRY_COUNT = 100;

/** The server's upload for each recent local file, so that a retry resumes it. */
const useUploadStore = createPersistedStore({
  name: 'uploads',
  scope: 'account',
  schema: z.object({ entries: z.array(z.object({ uri: z.string(), mediaId: z.string() })) }),
  initialState: { entries: [] },
});

export function getUploadMediaId(uri: string): string | undefined {
  return useUploadStore.getState().entries.find((entry) => entry.uri === uri)?.mediaId;
}

export function recordUpload(uri: string, mediaId: string): void {
  useUploadStore.setState(({ entries }) => ({ entries: [{ uri, mediaId }, ...entries].slice(0, MAX_ENTRY_COUNT) }));
}
