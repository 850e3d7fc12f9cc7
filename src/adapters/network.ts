import NetInfo from '@react-native-community/netinfo';
import type {Network} from '../shared/services';

export function createNetwork(apiUrl: string): Network {
  // `configure` removes existing listeners, so it precedes every subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Android's own check probes Google, which some networks block.
    useNativeReachability: false,
  });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
