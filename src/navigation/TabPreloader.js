import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {useBusinessStore} from '../hooks/stores';

// Sell is first, because a customer is waiting when it is opened.
const PRELOADED_TAB_NAMES = ['Sell', 'Orders', 'Products', 'Menu'];
// An animation can keep the JavaScript thread from ever being idle.
const IDLE_TIMEOUT_MS = 500;

/** Mounts the tabs that have not been opened, one per idle period, so that they open at once. */
export const TabPreloader = observer(function TabPreloader({
  state,
  navigation,
}) {
  const {isLoaded} = useBusinessStore().sync;
  // Preloading a mounted tab again would clear its params.
  const [remainingNames, setRemainingNames] = useState(PRELOADED_TAB_NAMES);
  const isUnmounted = name =>
    !state.preloadedRouteKeys.includes(
      state.routes.find(route => route.name === name).key,
    ) && name !== state.routes[state.index].name;
  if (!remainingNames.every(isUnmounted)) {
    setRemainingNames(remainingNames.filter(isUnmounted));
  }
  const [nextName] = remainingNames;

  useEffect(() => {
    if (isLoaded && nextName) {
      const callbackId = requestIdleCallback(
        () => navigation.preload(nextName),
        {timeout: IDLE_TIMEOUT_MS},
      );
      return () => cancelIdleCallback(callbackId);
    }
  }, [isLoaded, navigation, nextName]);

  return null;
});
