import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SOURCE_APPEARANCES, useTheme} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

const INITIALS_TONES = ['blue', 'violet', 'teal', 'pink', 'amber', 'green'];

function Tile({tone, size, isRound, style, children}) {
  const {tones} = useTheme();
  const borderRadius = isRound ? size / 2 : Math.min(size * 0.3, 20);
  const shape = {
    width: size,
    height: size,
    borderRadius,
    backgroundColor: tones[tone].fill,
  };
  return (
    <View aria-hidden style={[styles.tile, shape, style]}>
      {children}
    </View>
  );
}

export function IconTile({icon, tone = 'blue', size = 40, isRound}) {
  return (
    <Tile tone={tone} size={size} isRound={isRound}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </Tile>
  );
}

export const SourceTile = memo(function SourceTile({source, size}) {
  const {icon, tone} = SOURCE_APPEARANCES[source];
  return <IconTile icon={icon} tone={tone} size={size} />;
});

/** Tinted initials: round for a person, square (`isRound={false}`) for a product. */
export function Initials({name, size = 40, isRound = true, style}) {
  const words = name.trim().split(/\s+/);
  const initials = words.slice(0, 2).map(word => [...word][0]);
  const codeSum = [...name].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  const tone = INITIALS_TONES[codeSum % INITIALS_TONES.length];
  const fontSize = Math.round(size * 0.32);
  return (
    <Tile tone={tone} size={size} isRound={isRound} style={style}>
      <Text
        allowFontScaling={false}
        weight={isRound ? 'semibold' : 'bold'}
        color={tone}
        style={{fontSize, lineHeight: fontSize * 1.3}}>
        {initials.join('').toUpperCase()}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
