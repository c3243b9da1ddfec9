import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  COURIER_CODES,
  getCourierName,
  SELF_DELIVERY_COURIERS,
} from '../domain/couriers';
import {Button} from './Button';
import {OptionTile} from './Choices';

const COMMON_COURIERS = COURIER_CODES.slice(0, 6);

function listVisibleCodes(selectedCode, isExpanded) {
  const codes = isExpanded
    ? COURIER_CODES
    : [...COMMON_COURIERS, ...SELF_DELIVERY_COURIERS];
  if (!selectedCode || codes.includes(selectedCode)) {
    return codes;
  }
  // The selected courier must stay visible, in the same number of rows.
  return isExpanded
    ? [...codes, selectedCode]
    : codes.map(code =>
        code === COMMON_COURIERS.at(-1) ? selectedCode : code,
      );
}

/** A grid of the common couriers that expands to all. `value` is a courier code or null. */
export function CourierPicker({value, onChange}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View
      role="radiogroup"
      aria-label={t('orders.tracking.courier')}
      style={styles.grid}>
      {listVisibleCodes(value, isExpanded).map(code => (
        <OptionTile
          key={code}
          label={getCourierName(code, t)}
          isSelected={code === value}
          onPress={() => onChange(code)}
          style={styles.tile}
        />
      ))}
      {!isExpanded && (
        <Button
          variant="tonal"
          isCompact
          label={t('orders.couriers.more')}
          aria-label={t('orders.couriers.moreLabel')}
          onPress={() => setIsExpanded(true)}
          style={styles.tile}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tile: {flexGrow: 1, flexBasis: '30%', minHeight: 44, paddingHorizontal: 4},
});
