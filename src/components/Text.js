import {Text as NativeText, StyleSheet} from 'react-native';
import {fonts, getColor, MAX_FONT_SCALE, typography, useTheme} from '../theme';

const STRONG_VARIANTS = ['display', 'title1', 'title2', 'headline'];

/**
 * `variant` is a key of `typography`, `weight` a key of `fonts`, and `color` a colour or tone name.
 * `isTabular` gives digits equal widths, for amounts in a column.
 */
export function Text({
  variant = 'body',
  weight,
  color,
  align,
  isTabular,
  style,
  ...props
}) {
  const theme = useTheme();
  const isStrong = weight || STRONG_VARIANTS.includes(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        {
          color: getColor(theme, color ?? (isStrong ? 'textStrong' : 'text')),
          textAlign: align,
        },
        weight && {fontFamily: fonts[weight]},
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
});
