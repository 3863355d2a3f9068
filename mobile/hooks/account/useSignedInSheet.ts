import { useIsFocused } from 'expo-router';
import { create } from 'zustand';
import { runSignedIn } from './useAccount';

const useOpenSheetStore = create<{ sheetId: string | null }>(() => ({ sheetId: null }));

/** The state of a sheet that needs an account. It is global, because signing in reloads and remounts its owner. */
export function useSignedInSheet(sheetId: string) {
  const isRequested = useOpenSheetStore((state) => state.sheetId === sheetId);
  // A screen lower in the stack can have a sheet with the same id.
  const isFocused = useIsFocused();
  return {
    isOpen: isRequested && isFocused,
    openSheet: () => runSignedIn(() => useOpenSheetStore.setState({ sheetId })),
    closeSheet: () => useOpenSheetStore.setState({ sheetId: null }),
  };
}
