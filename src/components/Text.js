import {memo} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';
import {
  createThemedStyles,
  fonts,
  getColor,
  MAX_FONT_SCALE,
  typography,
} from '../theme';

const STRONG_VARIANTS = ['display', 'title1', 'title2', 'headline'];

/**
 * `variant` is a key of `typography`, `weight` a key of `fonts`, and `color` a colour or tone name.
 * `isTabular` gives digits equal widths, for amounts in a column.
 */
export const Text = memo(function Text({
  variant = 'body',
  weight,
  color,
  align,
  isTabular,
  style,
  ...props
}) {
  const colorStyles = useColorStyles();
  const isStrong = weight || STRONG_VARIANTS.includes(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        colorStyles[color ?? (isStrong ? 'textStrong' : 'text')],
        align && {textAlign: align},
        weight && weightStyles[weight],
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
});

const buildStyles = (names, buildStyle) =>
  Object.fromEntries(names.map(name => [name, buildStyle(name)]));

const variantStyles = StyleSheet.create(typography);

const weightStyles = StyleSheet.create(
  buildStyles(Object.keys(fonts), weight => ({fontFamily: fonts[weight]})),
);

const useColorStyles = createThemedStyles(theme =>
  buildStyles(Object.keys({...theme.colors, ...theme.tones}), name => ({
    color: getColor(theme, name),
  })),
);

const styles = StyleSheet.create({
  tabular: {fontVariant: ['tabular-nums']},
});
