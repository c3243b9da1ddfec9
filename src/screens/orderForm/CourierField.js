import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  CourierPicker,
  Icon,
  Sheet,
  Text,
  Touchable,
} from '../../components';
import {getCourierName} from '../../domain/couriers';
import {createThemedStyles, radii} from '../../theme';

/** Looks like a text field and opens the couriers. With `isRequired` the courier cannot be removed. */
export function CourierField({value, isRequired, onChange, style}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('orders.tracking.courier');
  const name = value
    ? getCourierName(value, t)
    : t('orderForm.delivery.noCourier');

  function chooseCourier(code) {
    setIsOpen(false);
    onChange(code);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}, ${name}`}
        isScaled={false}
        onPress={() => setIsOpen(true)}
        style={[styles.field, style]}>
        <Column isFlexible gap={2}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text color={value ? 'textStrong' : 'textMuted'} numberOfLines={1}>
            {name}
          </Text>
        </Column>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <CourierPicker value={value} onChange={chooseCourier} />
          {value && !isRequired && (
            <Button
              variant="destructiveLink"
              label={t('orderForm.delivery.removeCourier')}
              onPress={() => chooseCourier(null)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 8,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputBackground,
  },
}));
