import {ActivityIndicator} from 'react-native';
import {
  createThemedStyles,
  getColor,
  MIN_TOUCH_SIZE,
  radii,
  useTheme,
} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'onButton',
  tonal: 'link',
  success: 'green',
  outline: 'textStrong',
  destructive: 'onDanger',
  destructiveOutline: 'danger',
  link: 'link',
  destructiveLink: 'danger',
};

/** `variant` is a key of `LABEL_COLORS`. `isFlexible` shares a row's width with its siblings. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isFlexible,
  isLoading,
  isDisabled,
  onPress,
  style,
  ...props
}) {
  const theme = useTheme();
  const styles = useStyles();
  const isLink = variant === 'link' || variant === 'destructiveLink';
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isDisabled && !isLink ? styles.disabled : styles[variant],
        (isCompact || isLink) && styles.compact,
        isFlexible && styles.flexible,
        style,
      ]}
      {...props}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={getColor(theme, color)} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={isCompact || isLink ? 'body' : 'button'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A 44 pt icon control. `variant` is 'plain', 'primary', 'tonal', 'success' or 'round'. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  isDisabled,
  size = variant === 'plain' ? 24 : 22,
  onPress,
  style,
}) {
  const styles = useStyles();
  const iconColor = isDisabled
    ? 'controlBorder'
    : (color ?? LABEL_COLORS[variant]);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, styles[variant], style]}>
      <Icon name={icon} size={size} color={iconColor} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, tones, shadows}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.field,
  },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    borderRadius: radii.field,
  },
  flexible: {flex: 1},
  label: {flexShrink: 1},
  primary: {
    backgroundColor: colors.buttonBackground,
    boxShadow: shadows.button,
  },
  tonal: {backgroundColor: colors.tonalBackground},
  success: {backgroundColor: tones.green.fill},
  outline: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  destructive: {backgroundColor: colors.danger},
  destructiveOutline: {borderWidth: 1, borderColor: `${colors.danger}55`},
  round: {
    backgroundColor: tones.grey.fill,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  disabled: {backgroundColor: tones.grey.fill},
}));
