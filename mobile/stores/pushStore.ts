import { create } from 'zustand';

export const usePushStore = create(() => ({ isConnected: false }));
