import { MAX_SEARCH_QUERY_LENGTH } from '@tandian/contracts';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { addRecentSearch } from '@/stores/recentSearchStore';

function toQuery(text: string): string {
  return Array.from(text.trim()).slice(0, MAX_SEARCH_QUERY_LENGTH).join('');
}

/** The state of the search field. `draftQuery` is null unless the user is editing. */
export function useQueryEditor(onSubmit: (query: string) => void) {
  const [draftQuery, setDraftQuery] = useState<string | null>(null);
  // The field is uncontrolled, so a new key is what resets its text to the submitted query.
  const [inputKey, setInputKey] = useState(0);
  const isEditing = draftQuery !== null;

  const stopEditing = useCallback(() => {
    Keyboard.dismiss();
    setDraftQuery(null);
    setInputKey((key) => key + 1);
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isEditing || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        stopEditing();
        return true;
      });
      return () => subscription.remove();
    }, [isEditing, stopEditing]),
  );

  function submitQuery(text: string) {
    const query = toQuery(text);
    onSubmit(query);
    if (query) {
      addRecentSearch(query);
    }
    // The clear button submits an empty query. While editing, the user expects to continue typing after it.
    if (query || !draftQuery) {
      stopEditing();
    }
  }

  return { draftQuery, inputKey, editQuery: (text: string) => setDraftQuery(toQuery(text)), submitQuery, stopEditing };
}
