import {AppState} from 'react-native';

export const appState = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports 'inactive' under a system dialog, with the app still visible.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
