import HapticFeedback from 'react-native-haptic-feedback';

export const haptics = {
  /** name is a HapticFeedbackTypes key, such as 'selection' or 'impactLight'. */
  trigger(name) {
    HapticFeedback.trigger(name);
  },
};
