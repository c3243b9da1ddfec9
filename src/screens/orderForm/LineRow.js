import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Column,
  ProductPicture,
  Row,
  Stepper,
  StockWarning,
  Text,
  TextField,
  Touchable,
} from '../../components';
import {
  formatMoney,
  formatNumber,
  getCurrencySymbol,
  parseAmount,
} from '../../domain/money';
import {getItemName, getStockVariationId} from '../../domain/orders';
import {useBusinessStore} from '../../hooks/stores';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {MIN_TOUCH_SIZE} from '../../theme';

/**
 * One line with its quantity. A tap opens its unit price. `orderedCount` is the form's quantity of
 * the variation over all lines, and `heldCount` what the saved order has already taken from stock.
 */
export const LineRow = observer(function LineRow({
  control,
  index,
  line,
  currency,
  orderedCount,
  heldCount,
  onRemove,
}) {
  const {t} = useTranslation();
  const {products} = useBusinessStore();
  const isNarrow = useIsNarrow();
  const price = useController({control, name: `items.${index}.unitPrice`});
  const quantity = useController({control, name: `items.${index}.qty`});
  const [isExpanded, setIsExpanded] = useState(line.isPriceRequested);
  const name = getItemName(line);
  const unitPrice = parseAmount(price.field.value);
  const priceText =
    unitPrice === null
      ? t('orderForm.items.priceNeeded')
      : t('orderForm.items.each', {price: formatMoney(unitPrice, currency)});
  const isPriceOpen = isExpanded || price.fieldState.invalid;

  const variation = products
    .get(line.productId)
    ?.variations.find(({id}) => id === getStockVariationId(line));
  const stock = variation ? products.getStock(variation) : null;
  const availableCount = Math.max(stock, 0) + heldCount;
  const isShort = stock !== null && orderedCount > availableCount;

  function changePrice(text) {
    setIsExpanded(true);
    price.field.onChange(text);
  }

  return (
    <Column gap={8} style={styles.line}>
      <Row style={styles.summary}>
        <Touchable
          aria-label={t('orderForm.items.changePrice', {
            name,
            price: priceText,
          })}
          aria-expanded={isPriceOpen}
          isScaled={false}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.description}>
          {!isNarrow && (
            <ProductPicture
              productId={line.productId}
              name={line.nameSnapshot}
              size={40}
            />
          )}
          <Column isFlexible gap={1}>
            <Text weight="semibold" numberOfLines={2}>
              {line.nameSnapshot}
            </Text>
            <Text variant="small" color="textMuted">
              {line.variationLabel ? `${line.variationLabel} · ` : ''}
              <Text variant="small" color="link">
                {priceText}
              </Text>
            </Text>
          </Column>
        </Touchable>
        <Stepper
          name={name}
          value={quantity.field.value}
          onChange={quantity.field.onChange}
          onRemove={() => onRemove(index)}
        />
      </Row>
      {isPriceOpen && (
        <TextField
          ref={price.field.ref}
          label={t('orderForm.items.price')}
          aria-label={t('orderForm.items.priceOf', {name})}
          prefix={getCurrencySymbol(currency)}
          value={price.field.value}
          onChangeText={changePrice}
          onBlur={price.field.onBlur}
          error={price.fieldState.error?.message}
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
      {isShort && (
        <StockWarning
          message={
            availableCount > 0
              ? t('orderForm.items.shortStock', {
                  stock: formatNumber(availableCount),
                })
              : t('orderForm.items.soldOut')
          }
        />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  line: {paddingHorizontal: 10, paddingVertical: 8},
  summary: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  description: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130,
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
  },
});
