import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Gradient} from './Gradient';

const BACKGROUND_COLORS = ['#0047B8', '#007AFF'];
const STROKE = {fill: 'none', strokeLinecap: 'round'};

export function Logo({size}) {
  return (
    <View aria-hidden style={[styles.logo, {borderRadius: size * 0.27}]}>
      <Gradient colors={BACKGROUND_COLORS} direction="upRight" />
      <View>
        <Svg width={size} height={size} viewBox="0 0 96 96">
          <Path
            d="M37 35v-5a11 11 0 0 1 22 0v5"
            stroke="#A9CEFF"
            strokeWidth={5}
            {...STROKE}
          />
          <Path
            d="M30.6 33h34.8a5 5 0 0 1 5 4.6l2.7 31.8a7 7 0 0 1-7 7.6H29.9a7 7 0 0 1-7-7.6l2.7-31.8a5 5 0 0 1 5-4.6z"
            fill="#FFFFFF"
          />
          <Path
            d="M55 44v14.5a8.25 8.25 0 0 1-16.5 0"
            stroke="#0062D6"
            strokeWidth={6.5}
            {...STROKE}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {overflow: 'hidden'},
});
