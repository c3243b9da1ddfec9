import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

const DIRECTIONS = {
  down: {x1: 0, y1: 0, x2: 0, y2: 1},
  upRight: {x1: 0, y1: 1, x2: 1, y2: 0},
};

/** Fills its parent, behind its siblings. The parent clips it with `overflow: 'hidden'`. */
export function Gradient({colors, direction = 'down', style}) {
  const gradientId = `gradient${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.passive, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} {...DIRECTIONS[direction]}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  passive: {pointerEvents: 'none'},
});
