import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../theme';
import {Card} from './Card';
import {Column, Row} from './Stack';

const HALF_CYCLE = {duration: 700};

/** Loops its children's opacity. */
export function Pulse({style, ...props}) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));
  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, HALF_CYCLE), -1, true);
  }, [opacity]);
  return <Animated.View style={[style, pulseStyle]} {...props} />;
}

/** Announces loading once for all the `SkeletonBlock`s inside it. */
export function Skeleton(props) {
  const {t} = useTranslation();
  return (
    <Pulse
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      {...props}
    />
  );
}

export function SkeletonBlock({width, height = 14, radius = 7, style}) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        {width, height, borderRadius: radius, backgroundColor: colors.skeleton},
        style,
      ]}
    />
  );
}

export function ListSkeleton({rowCount = 6}) {
  return (
    <Skeleton>
      <Card padding={0}>
        {Array.from({length: rowCount}, (_, index) => (
          <Row key={index} gap={12} style={styles.row}>
            <SkeletonBlock width={40} height={40} radius={12} />
            <Column isFlexible gap={8}>
              <SkeletonBlock width="62%" />
              <SkeletonBlock width="40%" height={12} />
            </Column>
            <SkeletonBlock width={64} />
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {padding: 14},
});
