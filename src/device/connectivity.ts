import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/app-services';
import { createEventEmitter } from '../services/event-emitter';

export function createConnectivity(serverUrl: string): Connectivity {
  const changes = createEventEmitter<boolean>();
  let isOnline = true;

  // The default probe, and Android's native one, ask a Google host, which a private APN may block.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const wasOnline = isOnline;
    // Both values are null until they are known.
    isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline !== wasOnline) {
      changes.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, addListener: changes.subscribe };
}
