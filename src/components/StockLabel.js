import {useTranslation} from 'react-i18next';
import {formatNumber} from '../domain/money';
import {getStockLevel} from '../domain/products';
import {Badge} from './Badge';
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
