import type { Coordinates } from '@tandian/contracts';
import { create } from 'zustand';

/** The last position read in this launch. It is never stored. */
export const usePositionStore = create<{ position: Coordinates | null }>(() => ({ position: null }));
