import {useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Every tappable surface. It shrinks and dims while pressed; `isScaled={false}` only dims. */
export function Touchable({role = 'button', isScaled = true, style, ...props}) {
  const isMotionReduced = useReducedMotion();
  return isScaled && !isMotionReduced ? (
    <ScaledPressable role={role} style={style} {...props} />
  ) : (
    <Pressable
      role={role}
      style={({pressed}) => [style, pressed && styles.dimmed]}
      {...props}
    />
  );
}

function ScaledPressable({style, ...props}) {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <AnimatedPressable
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        transitions.press,
        isPressed && styles.dimmed,
        {transform: [{scale: isPressed ? 0.97 : 1}]},
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: {opacity: 0.75},
});

const transitions = css.create({
  press: {transitionProperty: 'transform', transitionDuration: 100},
});
