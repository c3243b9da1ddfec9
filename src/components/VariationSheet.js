import Joi from 'joi';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {amountField} from '../domain/fields';
import {
  formatAmountInput,
  formatMoney,
  formatNumber,
  getCurrencySymbol,
  parseAmount,
} from '../domain/money';
import {
  describeLine,
  getStockLevel,
  getVariationPrice,
  hasOptions,
} from '../domain/products';
import {useBusinessStore} from '../hooks/stores';
import {useAction} from '../hooks/useAction';
import {useValidatedForm} from '../hooks/useValidatedForm';
import {Button} from './Button';
import {OptionCard} from './Choices';
import {ProductPicture} from './Pictures';
import {QuantityRow} from './QuantityRow';
import {Sheet} from './Sheet';
import {Column} from './Stack';
import {STOCK_COLORS} from './stockColors';
import {Text} from './Text';
import {FormField} from './TextField';

const priceSchema = Joi.object({unitPrice: amountField});

/**
 * Asks for a variation and a quantity, then calls `onAdd` with an order line without an id, and `onClose`.
 * If `currency` is not the product's, it also asks for the unit price.
 */
export const VariationSheet = observer(function VariationSheet({
  product,
  currency,
  initialVariation,
  onAdd,
  onClose,
}) {
  const {t} = useTranslation();
  const {orders} = useBusinessStore();
  const isOtherCurrency = currency !== product.currency;
  const [variation, setVariation] = useState(
    initialVariation ?? product.variations[0],
  );
  const [qty, setQty] = useState(1);

  function getPriceText(option) {
    const price = isOtherCurrency
      ? orders.findLastUnitPrice(option.id, currency)
      : getVariationPrice(product, option);
    return price === null ? '' : formatAmountInput(price);
  }

  const [initialPriceText] = useState(() => getPriceText(variation));
  const {control, handleSubmit, reset, setFocus, watch} = useValidatedForm(
    priceSchema,
    {
      unitPrice: initialPriceText,
    },
  );
  const addition = useAction(
    handleSubmit(({unitPrice}) => {
      onAdd({...describeLine(product, variation), unitPrice, qty});
      onClose();
    }),
  );
  const unitPrice = parseAmount(watch('unitPrice'));

  function selectVariation(option) {
    setVariation(option);
    reset({unitPrice: getPriceText(option)});
  }

  return (
    <Sheet
      title={product.name}
      subtitle={hasOptions(product) && t('pos.variation.choose')}
      left={
        <ProductPicture productId={product.id} name={product.name} size={64} />
      }
      onOpened={() => unitPrice === null && setFocus('unitPrice')}
      onClose={onClose}
      footer={
        <>
          <QuantityRow name={product.name} value={qty} onChange={setQty} />
          <Button
            label={
              unitPrice === null
                ? t('pos.add')
                : t('pos.addAmount', {
                    amount: formatMoney(unitPrice * qty, currency),
                  })
            }
            onPress={addition.run}
          />
        </>
      }>
      {hasOptions(product) && (
        <Column role="radiogroup" gap={8}>
          {product.variations.map(option => (
            <VariationOption
              key={option.id}
              product={product}
              variation={option}
              isSelected={option.id === variation.id}
              onPress={() => selectVariation(option)}
            />
          ))}
        </Column>
      )}
      {isOtherCurrency && (
        <FormField
          control={control}
          name="unitPrice"
          label={t('pos.variation.unitPrice', {currency})}
          prefix={getCurrencySymbol(currency)}
          hint={t('pos.variation.otherCurrency', {
            price: formatMoney(
              getVariationPrice(product, variation),
              product.currency,
            ),
          })}
          inputMode="decimal"
        />
      )}
    </Sheet>
  );
});

const VariationOption = observer(function VariationOption({
  product,
  variation,
  ...props
}) {
  const {t} = useTranslation();
  const stock = useBusinessStore().products.getStock(variation);
  const level = getStockLevel(stock, product.lowStockThreshold);
  const color = STOCK_COLORS[level];
  return (
    <OptionCard
      title={variation.label}
      subtitle={
        stock !== null && (
          <Text
            variant="small"
            weight={color && 'semibold'}
            color={color ?? 'textMuted'}>
            {t(`common.stock.${level}`, {stock: formatNumber(stock)})}
          </Text>
        )
      }
      right={
        <Text weight="semibold" isTabular>
          {formatMoney(getVariationPrice(product, variation), product.currency)}
        </Text>
      }
      {...props}
    />
  );
});
