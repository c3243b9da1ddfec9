import {useFocusEffect} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useCallback} from 'react';
import {useRootStore} from '../../hooks/stores';

export const FAST_POLL_INTERVAL_MS = 2000;
export const SLOW_POLL_INTERVAL_MS = 15_000;

/**
 * Reloads `resource` when the app returns to the foreground, and every `intervalMs` while the screen
 * is visible. No socket event announces a connection, import progress or a failed delivery.
 */
export function usePolling(resource, intervalMs = SLOW_POLL_INTERVAL_MS) {
  const {connectivity} = useRootStore();

  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => {
        const canLoad = connectivity.isAppActive && connectivity.hasNetwork;
        // A new request supersedes the one in progress, so on a slow network none would finish.
        if (canLoad && !resource.isLoading) {
          resource.load();
        }
      }, intervalMs);
      const disposeReaction = reaction(
        () => connectivity.isAppActive,
        isAppActive => isAppActive && resource.load(),
      );
      return () => {
        clearInterval(timer);
        disposeReaction();
      };
    }, [connectivity, intervalMs, resource]),
  );
}
