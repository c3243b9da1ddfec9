import {useRef, useState} from 'react';
import Toast from 'react-native-toast-message';
import {describeError} from '../i18n';
import {useServices} from './stores';

const TOAST_DURATION_MS = 4000;

/** Shows a toast. `action` is `{label, onPress}`. */
export function showToast(
  message,
  {isError, action, durationMs = TOAST_DURATION_MS} = {},
) {
  Toast.show({
    type: 'message',
    text1: message,
    visibilityTime: durationMs,
    props: {isError, action},
  });
}

export function showErrorToast(error) {
  showToast(describeError(error), {isError: true});
}

/**
 * Wraps an async event handler: `run` ignores taps while it is running and never rejects.
 * A failure is kept in `error` and passed to `onError`, which by default shows a toast.
 */
export function useAction(handler, {onError = showErrorToast} = {}) {
  const {haptics} = useServices();
  const [state, setState] = useState({isRunning: false, error: null});
  // State updates arrive after the next render, too late to stop a double tap.
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({isRunning: true, error: null});
    try {
      await handler(...args);
      setState({isRunning: false, error: null});
    } catch (error) {
      setState({isRunning: false, error});
      haptics.trigger('notificationError');
      onError?.(error);
    } finally {
      isRunningRef.current = false;
    }
  }

  return {run, ...state};
}
