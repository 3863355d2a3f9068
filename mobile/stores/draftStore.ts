import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

/** Unsent form values. Each form validates its own draft when it reads it. */
const useDraftStore = createPersistedStore({
  name: 'drafts',
  scope: 'account',
  schema: z.object({ drafts: z.record(z.string(), z.unknown()) }),
  initialState: { drafts: {} },
});

export function getDraft(key: string): unknown {
  return useDraftStore.getState().drafts[key];
}

export function saveDraft(key: string, values: unknown): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: values } }));
}

export function deleteDraft(key: string): void {
  useDraftStore.setState(({ drafts: { [key]: deletedDraft, ...drafts } }) => ({ drafts }));
}
