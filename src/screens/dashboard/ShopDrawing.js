import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../theme';

const INK = {
  white: '#FFFFFF',
  pale: '#E8F1FF',
  outline: '#C5DDFF',
  light: '#A9CEFF',
  bright: '#007AFF',
  door: '#0062D6',
  roof: '#0047B8',
  sparkle: '#FFC107',
};
const AWNING_STRIPE_COUNT = 5;

export function ShopDrawing() {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={200} height={124} viewBox="0 0 200 124">
      <Circle cx={100} cy={64} r={58} fill={colors.tonalBackground} />
      <Rect
        x={56}
        y={46}
        width={88}
        height={64}
        rx={4}
        fill={INK.white}
        stroke={INK.outline}
        strokeWidth={2}
      />
      <Rect x={66} y={70} width={38} height={26} rx={4} fill={INK.pale} />
      <Path
        d="M75 90v-4M85 90v-8M95 90V77"
        stroke={INK.bright}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path
        d="M112 110V74a4 4 0 0 1 4-4h14a4 4 0 0 1 4 4v36z"
        fill={INK.door}
      />
      <Circle cx={129} cy={91} r={1.7} fill={INK.white} />
      {Array.from({length: AWNING_STRIPE_COUNT}, (_, index) => (
        <Path
          key={index}
          d={`M${60 + 16 * index} 26h16L${70 + 20 * index} 48v3a10 10 0 0 1-20 0v-3z`}
          fill={index % 2 === 0 ? INK.bright : INK.light}
        />
      ))}
      <Rect x={56} y={21} width={88} height={7} rx={3.5} fill={INK.roof} />
      <Rect x={34} y={109} width={132} height={4} rx={2} fill={INK.light} />
      <Path
        d="M168 26l2.4 6.6 6.6 2.4-6.6 2.4-2.4 6.6-2.4-6.6-6.6-2.4 6.6-2.4z"
        fill={INK.sparkle}
      />
      <Circle cx={30} cy={52} r={4} fill={INK.light} />
      <Circle cx={174} cy={78} r={3} fill={INK.light} />
    </Svg>
  );
}
