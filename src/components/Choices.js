import {View} from 'react-native';
import {useServices} from '../hooks/stores';
import {createThemedStyles, radii} from '../theme';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {Column} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function RadioMark({isSelected}) {
  const styles = useStyles();
  return <View style={[styles.radio, isSelected && styles.selectedRadio]} />;
}

/** One of a set of full-width choices. `subtitle` is text or an element. */
export function OptionCard({
  left,
  title,
  subtitle,
  right,
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.choice, styles.optionCard, isSelected && styles.selected]}>
      {left}
      <Column isFlexible gap={2}>
        <Text weight="semibold">{title}</Text>
        {typeof subtitle === 'string' ? (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {right}
      <RadioMark isSelected={isSelected} />
    </Touchable>
  );
}

/** One of a set of choices that share a row, such as payment methods. */
export function OptionTile({label, icon, isSelected, onPress, style}) {
  const styles = useStyles();
  const color = isSelected ? 'link' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.choice,
        styles.optionTile,
        isSelected && styles.selected,
        style,
      ]}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={icon ? 'body' : 'small'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.tileLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A `ListRow` that toggles. The whole row is the control. */
export function SwitchRow({isOn, onChange, isDisabled, ...rowProps}) {
  const styles = useStyles();
  const {haptics} = useServices();

  function toggleSwitch() {
    haptics.trigger('selection');
    onChange(!isOn);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={toggleSwitch}
      right={
        <View
          style={[
            styles.track,
            isOn && styles.activeTrack,
            isDisabled && styles.disabled,
          ]}>
          <View style={styles.thumb} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({colors, shadows}) => ({
  radio: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  selectedRadio: {
    borderWidth: 7,
    borderColor: colors.buttonBackground,
    backgroundColor: colors.onButton,
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  optionCard: {
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  optionTile: {
    flex: 1,
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    padding: 6,
  },
  tileLabel: {flexShrink: 1},
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.selectedBackground,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  track: {
    width: 51,
    padding: 2,
    borderRadius: 16,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.accent},
  disabled: {opacity: 0.5},
  thumb: {
    width: 27,
    height: 27,
    borderRadius: 14,
    backgroundColor: colors.onButton,
    boxShadow: shadows.thumb,
  },
}));
