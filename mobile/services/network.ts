import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Reports the current state, and then each change. Returns the function that stops reporting. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNativeNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The default probe is a Google address, which is unreachable in mainland China.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async (response) => response.ok });
  return { subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)) };
}
