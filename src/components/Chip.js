import {ScrollView, View} from 'react-native';
import {createThemedStyles, GUTTER, MIN_TOUCH_SIZE} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** `role` is 'checkbox' for a filter that toggles, 'radio' for one of a set, or 'button'. */
export function Chip({
  label,
  icon,
  iconColor = 'link',
  isSelected = false,
  role = 'checkbox',
  onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={iconColor} />}
        <Text
          variant="small"
          weight="semibold"
          color={isSelected ? 'link' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls from edge to edge of the screen. */
export function ChipRow({children}) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  target: {justifyContent: 'center', minHeight: MIN_TOUCH_SIZE},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 34,
    paddingHorizontal: 11,
    borderRadius: 17,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.tonalBackground,
  },
  scroller: {flexGrow: 0, flexShrink: 0},
  chips: {gap: 6, paddingHorizontal: GUTTER},
}));
