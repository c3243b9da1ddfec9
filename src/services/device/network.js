import NetInfo from '@react-native-community/netinfo';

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
      // Unknown reachability counts as connected, so no request waits for a probe.
      return NetInfo.addEventListener(state =>
        emitChange(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      );
    },
  };
}
