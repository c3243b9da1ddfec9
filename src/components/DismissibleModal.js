import {useImperativeHandle, useRef, useState} from 'react';
import {Modal, Platform} from 'react-native';

/**
 * A transparent, edge-to-edge `Modal`. `ref.dismiss()` hides it and resolves once another modal can
 * be presented: iOS refuses a presentation during a dismissal, and React Native does not retry it.
 */
export function DismissibleModal({ref, ...props}) {
  const [isVisible, setIsVisible] = useState(true);
  const resolveDismissalRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async dismiss() {
      setIsVisible(false);
      // Only iOS calls `onDismiss`, and only for a `Modal` that is still mounted.
      if (Platform.OS === 'ios') {
        await new Promise(resolve => {
          resolveDismissalRef.current = resolve;
        });
      }
    },
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      onDismiss={() => resolveDismissalRef.current?.()}
      {...props}
    />
  );
}
