import Bugsnag from '@bugsnag/expo';
import type { NetworkMonitor } from './network';

export interface CrashReporter {
  reportError(error: Error): void;
}

/** Query strings hold plates, positions and search terms. */
function removeQueryStrings(text: string): string {
  return text.replace(/\?\S+/g, '');
}

/** Starts Bugsnag, which then reports uncaught errors itself. Returns null when no key is configured. */
export function startCrashReporter(apiKey: string | undefined, network: NetworkMonitor): CrashReporter | null {
  if (!apiKey) {
    return null;
  }
  let isOnline = true;
  network.subscribe((isNowOnline) => (isOnline = isNowOnline));
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Breadcrumbs would carry request URLs and console output.
    enabledBreadcrumbTypes: [],
    onError(event) {
      event.setUser(undefined, undefined, undefined);
      event.device.id = undefined;
      event.errors.forEach((error) => (error.errorMessage = removeQueryStrings(error.errorMessage)));
      // False drops the report. Bugsnag would otherwise store it and send it later.
      return isOnline;
    },
  });
  return { reportError: (error) => Bugsnag.notify(error) };
}
