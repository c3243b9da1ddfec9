import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon, Row, Text} from '../../components';
import {radii, ThemeContext, THEMES} from '../../theme';

const APPEARANCES = {
  up: {icon: 'arrow-up', tone: 'green'},
  down: {icon: 'arrow-down', tone: 'red'},
};

const getDirection = difference => (difference > 0 ? 'up' : 'down');

/** An arrow for the sign of `difference`, then `text`. It renders nothing for 0 or null. */
export function Change({difference, text, style}) {
  const {t} = useTranslation();
  if (!difference) {
    return null;
  }
  const direction = getDirection(difference);
  const {icon, tone} = APPEARANCES[direction];
  return (
    <Row
      accessible
      role="img"
      aria-label={t(`dashboard.change.${direction}`, {change: text})}
      gap={2}
      style={style}>
      <Icon name={icon} size={13} color={tone} />
      <Text variant="caption" weight="semibold" color={tone}>
        {text}
      </Text>
    </Row>
  );
}

/** A `Change` on the revenue gradient, where both themes use the light palette. */
export function ChangeBadge({difference, text}) {
  const {tone} = APPEARANCES[getDirection(difference)];
  return (
    <ThemeContext value={THEMES.light}>
      <Change
        difference={difference}
        text={text}
        style={[styles.badge, {backgroundColor: THEMES.light.tones[tone].fill}]}
      />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 22,
    paddingLeft: 5,
    paddingRight: 7,
    borderRadius: radii.badge,
  },
});
