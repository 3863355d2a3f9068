import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { CachedDataNotice, QueryFallback, type QueryState } from './QueryView';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useScrollProps } from './useScrollProps';

/** Keeps the focused field and its error above the pinned footer. */
const KEYBOARD_CLEARANCE = 120;

interface ScreenProps extends ScreenFrameProps {
  /** The query that the screen shows. It adds pull-to-refresh and the notice for cached data. */
  query?: QueryState<unknown>;
}

/** A scrolling screen. */
export function Screen({ query, children, ...frameProps }: ScreenProps) {
  const scrollProps = useScrollProps(query?.refetch);
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView {...scrollProps} tabIndex={0} bottomOffset={KEYBOARD_CLEARANCE}>
        {query && <CachedDataNotice query={query} />}
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

/** What a screen returns until its query has data: a skeleton, or the offline or error state. */
export function PendingScreen({ title = '', query }: { title?: string; query: QueryState<unknown> }) {
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}
