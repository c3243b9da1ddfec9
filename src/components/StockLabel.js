import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatNumber} from '../domain/money';
import {getStockLevel} from '../domain/products';
import {Badge} from './Badge';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Text} from './Text';

const BADGE_APPEARANCES = {
  low: {tone: 'amber'},
  soldOut: {tone: 'red'},
  negative: {tone: 'red', icon: 'alert-outline'},
};

/** A stock level: a badge if it needs attention, otherwise plain text. `stock` is null if untracked. */
export function StockLabel({stock, lowStockThreshold}) {
  const {t} = useTranslation();
  const level = getStockLevel(stock, lowStockThreshold);
  const label = t(`common.stock.${level}`, {stock: formatNumber(stock ?? 0)});
  return level in BADGE_APPEARANCES ? (
    <Badge label={label} {...BADGE_APPEARANCES[level]} />
  ) : (
    <Text variant="small" color="textMuted" numberOfLines={1}>
      {label}
    </Text>
  );
}

/** Below a line that orders more than the stock. */
export function StockWarning({message}) {
  return (
    <Row gap={6} aria-live="polite">
      <Icon name="alert-outline" size={16} color="amber" />
      <Text
        variant="small"
        weight="semibold"
        color="amber"
        style={styles.warning}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  warning: {flex: 1},
});
