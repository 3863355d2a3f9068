import { type Session, sessionSchema } from '@tandian/contracts';
import { create } from 'zustand';
import type { SecureStorage } from '@/services/secureStorage';

export const SESSION_STORAGE_KEY = 'session.v1';

interface SessionState {
  session: Session | null;
  /** What a guest was doing when the sign-in screen opened. */
  pendingAction: (() => void) | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, pendingAction: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function setSession(session: Session | null): void {
  useSessionStore.setState({ session });
}

/** An unreadable session counts as signed out. */
export async function readStoredSession(storage: SecureStorage): Promise<Session | null> {
  try {
    return sessionSchema.parse(JSON.parse((await storage.getItem(SESSION_STORAGE_KEY)) ?? ''));
  } catch {
    return null;
  }
}

export function writeStoredSession(storage: SecureStorage, session: Session | null): Promise<void> {
  return session
    ? storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
    : storage.removeItem(SESSION_STORAGE_KEY);
}
