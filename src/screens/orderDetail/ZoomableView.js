import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

const MAX_SCALE = 4;

/** Returns `offset` limited so that scaled content of `length` still covers its frame. */
function clampOffset(offset, length, scale) {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent. A pinch scales `children`, and a drag pans them. */
export function ZoomableView({children}) {
  const [{width, height}, setLayout] = useState({width: 0, height: 0});
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const pinchGesture = usePinchGesture({
    onUpdate: ({scaleChange}) => {
      scale.value = clamp(scale.value * scaleChange, 1, MAX_SCALE);
    },
  });
  const panGesture = usePanGesture({
    onUpdate: ({changeX, changeY}) => {
      offsetX.value = clampOffset(offsetX.value + changeX, width, scale.value);
      offsetY.value = clampOffset(offsetY.value + changeY, height, scale.value);
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: clampOffset(offsetX.value, width, scale.value)},
      {translateY: clampOffset(offsetY.value, height, scale.value)},
      {scale: scale.value},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({nativeEvent}) => setLayout(nativeEvent.layout)}
        style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
});
