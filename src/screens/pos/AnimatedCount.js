import {useEffect, useRef} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {Text} from '../../components';
import {formatNumber} from '../../domain/money';

const HALF_DURATION = {duration: 75};
const PEAK_SCALE = 1.25;

/** A number on a blue fill that scales briefly when `count` changes. */
export function AnimatedCount({count, variant = 'small', style}) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));
  const previousCountRef = useRef(count);

  useEffect(() => {
    if (count !== previousCountRef.current) {
      previousCountRef.current = count;
      scale.value = withSequence(
        withTiming(PEAK_SCALE, HALF_DURATION),
        withTiming(1, HALF_DURATION),
      );
    }
  }, [count, scale]);

  return (
    <Animated.View style={[style, scaleStyle]}>
      <Text variant={variant} weight="bold" color="onButton" align="center">
        {formatNumber(count)}
      </Text>
    </Animated.View>
  );
}
