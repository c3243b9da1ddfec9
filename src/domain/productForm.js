import Joi from 'joi';
import {amountField, codeField, makeOptional, nameField} from './fields';
import {formatAmountInput} from './money';
import {hasOptions} from './products';
import {foldText} from './search';

export const MAX_VARIATION_COUNT = 250;
const MAX_STOCK = 9_999_999;
const DEFAULT_LOW_STOCK_THRESHOLD = 3;

export const stockField = Joi.number().integer().min(0).max(MAX_STOCK);

function rejectDuplicateLabel(label, {state, error}) {
  const [, variations] = state.ancestors;
  const isDuplicate = variations
    .slice(0, state.path.at(-2))
    .some(other => foldText(other.label.trim()) === foldText(label));
  return isDuplicate ? error('label.duplicate') : label;
}

export const productSchema = Joi.object({
  name: nameField,
  basePrice: amountField,
  sku: makeOptional(codeField),
  barcode: makeOptional(codeField),
  stock: makeOptional(stockField),
  lowStockThreshold: makeOptional(stockField, 0),
  active: Joi.boolean(),
  variations: Joi.array().items(
    Joi.object({
      id: Joi.string(),
      label: nameField.custom(rejectDuplicateLabel),
      price: makeOptional(amountField),
      sku: makeOptional(codeField),
      barcode: makeOptional(codeField),
      stock: makeOptional(stockField),
    }),
  ),
});

const formatOptionalAmount = amount =>
  typeof amount === 'number' ? formatAmountInput(amount) : '';

/** `stock` is the opening stock, so a saved variation's level never enters the form. */
export function buildVariationValues({id, label, price, sku, barcode}) {
  return {
    id,
    label: label ?? '',
    price: formatOptionalAmount(price),
    sku: sku ?? '',
    barcode: barcode ?? '',
    stock: '',
  };
}

/** `product` is a saved product, or the fields with which a new one starts. */
export function buildProductValues(product) {
  const variations =
    product.variations && hasOptions(product) ? product.variations : [];
  return {
    name: product.name ?? '',
    basePrice: formatOptionalAmount(product.basePrice),
    sku: product.sku ?? '',
    barcode: product.barcode ?? '',
    stock: '',
    lowStockThreshold: String(
      product.lowStockThreshold ?? DEFAULT_LOW_STOCK_THRESHOLD,
    ),
    active: product.active ?? true,
    variations: variations.map(buildVariationValues),
  };
}

/** Returns `{id, stock}` for each variation that `request` saves, the default variation included. */
export function listOpeningStocks(productId, request) {
  return request.variations.length > 0
    ? request.variations
    : [{id: productId, stock: request.stock}];
}

/**
 * Returns `{removedStock, openingStock}` if `request` deletes variations of `product` whose stock
 * the new variations do not take over exactly, and otherwise null.
 */
export function findStockLoss(product, request, getStock) {
  const requested = listOpeningStocks(product.id, request);
  const excludeMatches = (rows, otherRows) =>
    rows.filter(row => !otherRows.some(({id}) => id === row.id));
  const sumStocks = stocks => stocks.reduce((sum, stock) => sum + stock, 0);

  const removedStock = sumStocks(
    excludeMatches(product.variations, requested).map(
      row => getStock(row) ?? 0,
    ),
  );
  const openingStock = sumStocks(
    excludeMatches(requested, product.variations).map(row => row.stock ?? 0),
  );
  return removedStock === 0 || removedStock === openingStock
    ? null
    : {removedStock, openingStock};
}
