import {useEffect, useRef} from 'react';
import Animated, {
  css,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

export const SELECTION_SPRING = {duration: 200, dampingRatio: 0.9};
const HALF_PULSE = {duration: 75};

/** Fades in on mount. It does not move, so it also plays under Reduce Motion. */
export function FadeInView({style, ...props}) {
  return <Animated.View style={[styles.fadeIn, style]} {...props} />;
}

/** Grows to its size on mount, or fades in under Reduce Motion. `spring` is a `withSpring` config. */
export function SpringInView({spring = SELECTION_SPRING, style, ...props}) {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(0.4);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));
  useEffect(() => {
    scale.value = withSpring(1, spring);
  }, [scale, spring]);
  return isMotionReduced ? (
    <FadeInView style={style} {...props} />
  ) : (
    <Animated.View style={[style, scaleStyle]} {...props} />
  );
}

/** Grows to `peakScale` and back when `value` changes. Reanimated skips this under Reduce Motion. */
export function PulseView({value, peakScale, style, ...props}) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));
  const previousValueRef = useRef(value);

  useEffect(() => {
    if (value !== previousValueRef.current) {
      previousValueRef.current = value;
      scale.value = withSequence(
        withTiming(peakScale, HALF_PULSE),
        withTiming(1, HALF_PULSE),
      );
    }
  }, [peakScale, scale, value]);

  return <Animated.View style={[style, scaleStyle]} {...props} />;
}

const styles = css.create({
  fadeIn: {
    animationName: css.keyframes({from: {opacity: 0}, to: {opacity: 1}}),
    animationDuration: 150,
  },
});
