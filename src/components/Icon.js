import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {getColor, useTheme} from '../theme';

/** A decorative glyph. The control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'textStrong',
  style,
}) {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={getColor(theme, color)}
      style={style}
    />
  );
});
