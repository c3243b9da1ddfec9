// A cart is immutable. Its id becomes the order's id.
import {MAX_AMOUNT} from './limits';
import {parseAmount} from './money';
import {
  BASIS_POINTS_IN_WHOLE,
  calculatePercentage,
  calculateSubtotal,
  calculateTotals,
  findPricingError,
} from './totals';

/**
 * @typedef {object} Cart
 * @property {string} id
 * @property {?string} country Set with the first line, so that its prices never change currency.
 * @property {object[]} items Order lines.
 * @property {{type: 'amount'|'percent', text: string}} discount As typed.
 * @property {?{name: ?string, phone: ?string}} customer
 */

/** @returns {Cart} */
export function createCart(id) {
  return {
    id,
    country: null,
    items: [],
    discount: {type: 'amount', text: ''},
    customer: null,
  };
}

/** Adds `line` to the quantity of the line with its variation and price, or else appends it. */
export function mergeLine(items, line) {
  const match = items.find(
    item =>
      line.variationId &&
      item.variationId === line.variationId &&
      item.unitPrice === line.unitPrice,
  );
  return match
    ? items.map(item =>
        item === match ? {...item, qty: item.qty + line.qty} : item,
      )
    : [...items, line];
}

/** Returns a map from each non-null value of `fieldName` to the total quantity of its lines. */
export function sumQuantitiesBy(items, fieldName) {
  const quantities = new Map();
  for (const {[fieldName]: key, qty} of items) {
    if (key) {
      quantities.set(key, (quantities.get(key) ?? 0) + qty);
    }
  }
  return quantities;
}

/** Returns `{amount}`, or an amount of 0 with the `errorCode` of an unusable discount. */
export function calculateDiscount({items, discount: {type, text}}) {
  const subtotal = calculateSubtotal(items);
  if (text.trim() === '') {
    return {amount: 0};
  }
  if (type === 'percent') {
    const basisPoints = parseAmount(text.replace(/%\s*$/, ''));
    return basisPoints === null || basisPoints > BASIS_POINTS_IN_WHOLE
      ? {amount: 0, errorCode: 'invalid_percent'}
      : {amount: calculatePercentage(subtotal, basisPoints)};
  }
  const amount = parseAmount(text);
  if (amount === null) {
    return {amount: 0, errorCode: 'invalid_amount'};
  }
  return amount > subtotal
    ? {amount: 0, errorCode: 'discount_too_large'}
    : {amount};
}

export function calculateCartTotals(cart, isCashRounded = false) {
  const discount = calculateDiscount(cart).amount;
  return calculateTotals({items: cart.items, discount, isCashRounded});
}

export function shouldRoundCash(business, cart, paymentMethod) {
  return (
    business.isCashRoundingEnabled &&
    cart.country === 'MY' &&
    paymentMethod === 'cash'
  );
}

/** Returns the code of the reason why `cart` cannot go to payment, or null. */
export function findCartError(cart) {
  return (
    findPricingError({items: cart.items}) ??
    calculateDiscount(cart).errorCode ??
    null
  );
}

/** Returns the code of the reason why the server would refuse `payment`, or null. */
export function findPaymentError(
  cart,
  {paymentMethod, amountTendered, isCashRounded},
) {
  if (paymentMethod !== 'cash') {
    return null;
  }
  if (amountTendered > MAX_AMOUNT) {
    return 'total_too_large';
  }
  return amountTendered >= calculateCartTotals(cart, isCashRounded).total
    ? null
    : 'insufficient_cash';
}

/** Returns an `OrderCreate`. */
export function buildSale(cart, payment) {
  const {paymentMethod, amountTendered, isCashRounded} = payment;
  return {
    id: cart.id,
    source: 'instore',
    country: cart.country,
    items: cart.items,
    discount: calculateDiscount(cart).amount,
    customerName: cart.customer?.name ?? null,
    customerPhone: cart.customer?.phone ?? null,
    paymentMethod,
    amountTendered: paymentMethod === 'cash' ? amountTendered : null,
    // If omitted, the server would apply the setting as it is when the sale syncs.
    isCashRounded,
  };
}
