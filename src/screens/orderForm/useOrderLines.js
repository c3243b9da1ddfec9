import {useRef} from 'react';
import {useFieldArray} from 'react-hook-form';
import {v4 as generateId} from 'uuid';
import {MAX_QUANTITY} from '../../domain/limits';
import {CURRENCY_BY_COUNTRY, parseAmount} from '../../domain/money';
import {buildFormLine, repriceValues} from '../../domain/orderForm';
import {getStockVariationId} from '../../domain/orders';
import {getVariationPrice} from '../../domain/products';
import {useBusinessStore} from '../../hooks/stores';

/** The form's lines, and the change of country that reprices them. */
export function useOrderLines({control, getValues, setValue}) {
  const {orders, products} = useBusinessStore();
  const {fields, append, remove, replace} = useFieldArray({
    control,
    name: 'items',
  });
  // Going back to a country restores what was typed in its currency.
  const valuesByCountryRef = useRef({});
  const changeValue = (name, value) =>
    setValue(name, value, {shouldDirty: true});

  function suggestPrice(line, currency) {
    const variationId = getStockVariationId(line);
    if (!variationId) {
      return null;
    }
    const product = products.get(line.productId);
    const variation = product?.variations.find(({id}) => id === variationId);
    return variation && product.currency === currency
      ? getVariationPrice(product, variation)
      : orders.findLastUnitPrice(variationId, currency);
  }

  function changeCountry(country) {
    const values = getValues();
    if (country === values.country) {
      return;
    }
    valuesByCountryRef.current[values.country] = {
      ...values,
      items: values.items.map(line => ({...line})),
    };
    const {items, discount, shippingFee} = repriceValues(
      values.items,
      valuesByCountryRef.current[country],
      line => suggestPrice(line, CURRENCY_BY_COUNTRY[country]),
    );
    changeValue('country', country);
    changeValue('discount', discount);
    changeValue('shippingFee', shippingFee);
    replace(items);
  }

  /** `item` is an order line without an id. The same variation at the same price adds to its line. */
  function addLine(item) {
    const lines = getValues('items');
    const index = lines.findIndex(
      line =>
        item.productId &&
        getStockVariationId(line) === getStockVariationId(item) &&
        parseAmount(line.unitPrice) === item.unitPrice &&
        line.qty + item.qty <= MAX_QUANTITY,
    );
    if (index >= 0) {
      changeValue(`items.${index}.qty`, lines[index].qty + item.qty);
    } else {
      append(buildFormLine({id: generateId(), ...item}), {shouldFocus: false});
    }
  }

  return {fields, addLine, removeLine: remove, changeCountry};
}
