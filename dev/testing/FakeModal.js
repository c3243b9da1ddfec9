import {createElement, useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';

let dismissingCount = 0;

function dismiss(onDismiss) {
  dismissingCount += 1;
  queueMicrotask(() => {
    dismissingCount -= 1;
    onDismiss?.();
  });
}

/**
 * Adds what the preset's `Modal` mock lacks: `onShow`, and on iOS an asynchronous dismissal during
 * which UIKit refuses to present another modal.
 */
export function FakeModal({visible, ...props}) {
  const present = useEffectEvent(() => {
    if (dismissingCount > 0) {
      throw new Error(
        `Modal "${props['aria-label']}" was presented during another's dismissal.`,
      );
    }
    props.onShow?.();
  });
  const emitDismiss = useEffectEvent(() => props.onDismiss?.());

  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    present();
    return () => Platform.OS === 'ios' && dismiss(emitDismiss);
  }, [visible]);

  return visible ? createElement('Modal', props) : null;
}
