import NetInfo from '@react-native-community/netinfo';

import {appState} from './appState';

export function createNetwork(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });

  return {
    /** Calls listener with the phone's first report, then whenever isConnected changes. */
    subscribe(listener) {
      let lastValue;
      const emitChange = isConnected => {
        if (isConnected !== lastValue) {
          lastValue = isConnected;
          listener(isConnected);
        }
      };
      // iOS reports no change that happens in the background, so the state may be stale on resume.
      const unsubscribeFromAppState = appState.subscribe(
        isActive => isActive && NetInfo.refresh(),
      );
      // Unknown reachability counts as connected, so no request waits for a probe.
      const unsubscribeFromNetInfo = NetInfo.addEventListener(state =>
        emitChange(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      );
      return () => {
        unsubscribeFromAppState();
        unsubscribeFromNetInfo();
      };
    },
  };
}
