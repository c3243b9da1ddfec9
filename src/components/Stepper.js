import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_QUANTITY} from '../domain/limits';
import {useServices} from '../hooks/stores';
import {createThemedStyles, fonts, MIN_TOUCH_SIZE, radii} from '../theme';
import {IconButton} from './Button';
import {Row} from './Stack';
import {Input} from './TextField';

/** A quantity of `name`, stepped or typed. With `onRemove`, the minus at 1 removes the line. */
export function Stepper({name, value, onChange, onRemove}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {haptics} = useServices();
  // True while the field is empty or zero in the middle of typing.
  const [isBlank, setIsBlank] = useState(false);

  function stepQuantity(step) {
    haptics.trigger('impactLight');
    setIsBlank(false);
    onChange(value + step);
  }

  function handleText(text) {
    const quantity = Number(text.replace(/\D/g, ''));
    setIsBlank(quantity === 0);
    if (quantity > 0) {
      onChange(Math.min(quantity, MAX_QUANTITY));
    }
  }

  return (
    <Row gap={0} style={styles.stepper}>
      {value === 1 && onRemove ? (
        <IconButton
          icon="trash-can-outline"
          label={t('common.quantity.remove', {name})}
          color="text"
          onPress={onRemove}
        />
      ) : (
        <IconButton
          icon="minus"
          label={t('common.quantity.decrease', {name})}
          isDisabled={value <= 1}
          onPress={() => stepQuantity(-1)}
        />
      )}
      <Input
        aria-label={t('common.quantity.label', {name})}
        value={isBlank ? '' : String(value)}
        onChangeText={handleText}
        onBlur={() => setIsBlank(false)}
        inputMode="numeric"
        selectTextOnFocus
        style={[styles.quantity, {width: 12 + 12 * String(value).length}]}
      />
      <IconButton
        icon="plus"
        label={t('common.quantity.increase', {name})}
        color="link"
        isDisabled={value >= MAX_QUANTITY}
        onPress={() => stepQuantity(1)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  stepper: {
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inputBackground,
  },
  quantity: {
    flex: undefined,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: fonts.semibold,
    textAlign: 'center',
  },
}));
