import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {createThemedStyles, GUTTER, MIN_TOUCH_SIZE, radii} from '../theme';
import {Icon} from './Icon';
import {FadeInView} from './Motion';
import {Text} from './Text';
import {Touchable} from './Touchable';

// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 76;

const NO_SLIDE = {type: 'timing', duration: 0};

const TOAST_CONFIG = {
  message: ({isVisible, text1, props}) =>
    isVisible ? <MessageToast message={text1} {...props} /> : null,
};

/** Draws what `showToast` asks for. */
export function ToastHost() {
  const {bottom} = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
      animationConfig={isMotionReduced ? NO_SLIDE : undefined}
      swipeable={false}
    />
  );
}

function MessageToast({message, isError, action}) {
  const styles = useStyles();

  function handleAction() {
    Toast.hide();
    action.onPress();
  }

  return (
    <FadeInView
      role="alert"
      aria-live="polite"
      style={[styles.toast, !action && styles.passive]}>
      <Icon
        name={isError ? 'alert-circle' : 'check-circle'}
        color={isError ? 'inverseDanger' : 'inverseSuccess'}
      />
      <Text color="onInverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={handleAction} style={styles.action}>
          <Text weight="semibold" color="inverseLink">
            {action.label}
          </Text>
        </Touchable>
      )}
    </FadeInView>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    minHeight: 52,
    marginHorizontal: GUTTER,
    paddingHorizontal: 14,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.toast,
  },
  passive: {pointerEvents: 'none'},
  message: {flex: 1, paddingVertical: 10},
  action: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
  },
}));
