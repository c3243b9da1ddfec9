import {useEffect, useState} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {useServices} from '../hooks/stores';
import {createThemedStyles, MIN_TOUCH_SIZE, radii} from '../theme';
import {SELECTION_SPRING} from './Motion';
import {Text} from './Text';
import {Touchable} from './Touchable';

const THUMB_INSET = 3;

/** `options` are `{value, label}`. */
export function SegmentedControl({options, value, onChange, label, style}) {
  const styles = useStyles();
  const {haptics} = useServices();
  const [width, setWidth] = useState(0);
  const segmentWidth = width / options.length;
  const selectedIndex = options.findIndex(option => option.value === value);
  const thumbIndex = useSharedValue(selectedIndex);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: thumbIndex.value * segmentWidth}],
  }));

  useEffect(() => {
    thumbIndex.value = withSpring(selectedIndex, SELECTION_SPRING);
  }, [selectedIndex, thumbIndex]);

  function selectOption(option) {
    haptics.trigger('selection');
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={[styles.track, style]}>
      {width > 0 && (
        <Animated.View
          style={[
            styles.thumb,
            {width: segmentWidth - 2 * THUMB_INSET},
            thumbStyle,
          ]}
        />
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => selectOption(option)}
          style={styles.segment}>
          <Text
            weight="semibold"
            color={index === selectedIndex ? 'textStrong' : 'textMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.field,
    backgroundColor: colors.segmentTrack,
  },
  thumb: {
    position: 'absolute',
    top: THUMB_INSET,
    bottom: THUMB_INSET,
    left: THUMB_INSET,
    borderRadius: radii.field - THUMB_INSET,
    backgroundColor: colors.segmentThumb,
    boxShadow: shadows.thumb,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
  },
  label: {fontSize: 14},
}));
