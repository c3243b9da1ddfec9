import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, Icon, Row, Text, Touchable} from '../../components';
import {useServices} from '../../hooks/stores';
import {createThemedStyles, MIN_TOUCH_SIZE, radii} from '../../theme';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];
const LABEL_KEYS = {
  '.': 'pos.cash.decimalPoint',
  backspace: 'pos.cash.backspace',
};

/** Fills the height that its siblings leave. */
export const Keypad = memo(function Keypad({onKeyPress, isCompact}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {haptics} = useServices();
  const gap = isCompact ? 4 : 8;

  function pressKey(key) {
    haptics.trigger('impactLight');
    onKeyPress(key);
  }

  return (
    <Column gap={gap} style={styles.keypad}>
      {KEY_ROWS.map(keys => (
        <Row key={keys[0]} gap={gap} style={styles.row}>
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={key in LABEL_KEYS ? t(LABEL_KEYS[key]) : key}
              onPress={() => pressKey(key)}
              style={[styles.key, !(key in LABEL_KEYS) && styles.digit]}>
              {key === 'backspace' ? (
                <Icon name="backspace-outline" size={26} />
              ) : (
                <Text variant="title1" weight="regular">
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
});

const useStyles = createThemedStyles(({colors, shadows}) => ({
  keypad: {flexGrow: 1},
  row: {flexGrow: 1, alignItems: 'stretch', minHeight: MIN_TOUCH_SIZE},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.background,
  },
  digit: {
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
