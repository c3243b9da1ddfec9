import {observer} from 'mobx-react-lite';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Column,
  ProductPicture,
  STOCK_COLORS,
  Text,
  Touchable,
} from '../../components';
import {formatMoney, formatNumber} from '../../domain/money';
import {getPriceRange, getStockLevel} from '../../domain/products';
import {useBusinessStore} from '../../hooks/stores';
import {useComputed} from '../../hooks/useComputed';
import {createThemedStyles, radii} from '../../theme';
import {isLongAmount} from './AmountPanel';
import {AnimatedCount} from './AnimatedCount';

export const TILE_MARGIN = 5;

const allowBreakAfterCurrency = price => price.replace(/\d/, '\u200b$&');

/** `shownStock` is null unless `stockLevel` is in `STOCK_COLORS`, so most sales cause no render. */
function useTileState(product) {
  const {cart, products} = useBusinessStore();
  return useComputed(
    useCallback(() => {
      const stock = products.getTotalStock(product);
      const stockLevel = getStockLevel(stock, product.lowStockThreshold);
      return {
        qty: cart.quantitiesByProductId.get(product.id) ?? 0,
        hasShortage: cart.shortages.some(
          ({item}) => item.productId === product.id,
        ),
        stockLevel,
        shownStock: stockLevel in STOCK_COLORS ? stock : null,
      };
    }, [cart, product, products]),
  );
}

export const ProductTile = observer(function ProductTile({product, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {qty, hasShortage, stockLevel, shownStock} = useTileState(product);
  const stockText =
    shownStock !== null &&
    t(`common.stock.${stockLevel}`, {stock: formatNumber(shownStock)});
  const {min, max} = getPriceRange(product);
  const price = formatMoney(min, product.currency);
  const isLongPrice = isLongAmount(price);
  const pricePrefix = min < max ? `${t('pos.sell.from')} ` : '';
  const label = [
    product.name,
    pricePrefix + price,
    stockText,
    qty > 0 && t('pos.sell.inCart', {qty}),
  ];

  return (
    <Touchable
      // An animated component per tile would slow every search keystroke.
      isScaled={false}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onSelect(product)}
      style={[
        styles.tile,
        qty > 0 && styles.selected,
        hasShortage && styles.shortage,
      ]}>
      <ProductPicture
        productId={product.id}
        name={product.name}
        size={88}
        style={styles.picture}
      />
      <Column gap={1} style={styles.texts}>
        <Text variant="small" weight="semibold" numberOfLines={2}>
          {product.name}
        </Text>
        <Text
          variant={isLongPrice ? 'micro' : 'small'}
          color="textMuted"
          numberOfLines={1 + Number(min < max) + Number(isLongPrice)}
          adjustsFontSizeToFit>
          {min < max && (
            <Text variant="micro" color="textMuted">
              {pricePrefix}
            </Text>
          )}
          {isLongPrice ? allowBreakAfterCurrency(price) : price}
        </Text>
      </Column>
      {(qty > 0 || stockText) && (
        <View style={styles.badges}>
          {qty > 0 && (
            <AnimatedCount key={product.id} count={qty} style={styles.count} />
          )}
          {stockText && (
            <View style={styles.stock}>
              <Text
                variant="micro"
                weight="semibold"
                color={STOCK_COLORS[stockLevel]}>
                {stockText}
              </Text>
            </View>
          )}
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({colors, tones, shadows}) => ({
  tile: {
    flexGrow: 1,
    margin: TILE_MARGIN,
    padding: 3,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  shortage: {
    borderColor: tones.amber.text,
    boxShadow: `inset 0 0 0 1px ${tones.amber.text}`,
  },
  picture: {
    width: '100%',
    height: 'auto',
    aspectRatio: 1,
    borderRadius: radii.field,
  },
  texts: {paddingLeft: 4, paddingRight: 2, paddingTop: 7, paddingBottom: 6},
  badges: {
    position: 'absolute',
    top: 7,
    left: 7,
    right: 7,
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 2,
  },
  count: {
    minWidth: 24,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 16,
    backgroundColor: colors.buttonBackground,
  },
  stock: {
    flexShrink: 1,
    marginRight: 'auto',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
  },
}));
