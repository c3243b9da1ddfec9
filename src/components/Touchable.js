import {Pressable, StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

/** Every tappable surface. It shrinks and dims while pressed; `isScaled={false}` only dims. */
export function Touchable({role = 'button', isScaled = true, style, ...props}) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role={role}
      style={({pressed}) => [
        style,
        pressed && styles.dimmed,
        pressed && isScaled && !isMotionReduced && styles.scaled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: {opacity: 0.75},
  scaled: {transform: [{scale: 0.97}]},
});
