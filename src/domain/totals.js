// Order arithmetic. The server's `calculate_totals` gives the same results.
import {MAX_AMOUNT, MAX_LINE_COUNT, MAX_QUANTITY} from './limits';

export const BASIS_POINTS_IN_WHOLE = 10_000;

export function calculateSubtotal(items) {
  return items.reduce((sum, item) => sum + item.unitPrice * item.qty, 0);
}

export function countUnits(items) {
  return items.reduce((sum, item) => sum + item.qty, 0);
}

/** Returns a percentage of `amount`, rounded half up. 12.5% is 1250 basis points. */
export function calculatePercentage(amount, basisPoints) {
  return Math.round((amount * basisPoints) / BASIS_POINTS_IN_WHOLE);
}

function roundToFiveSen(amount) {
  return Math.floor((amount + 2) / 5) * 5;
}

export function calculateTotals({
  items,
  discount = 0,
  shippingFee = 0,
  isCashRounded = false,
}) {
  const subtotal = calculateSubtotal(items);
  const exactTotal = subtotal - discount + shippingFee;
  const total = isCashRounded ? roundToFiveSen(exactTotal) : exactTotal;
  const roundingAmount = total - exactTotal;
  return {subtotal, discount, shippingFee, roundingAmount, total};
}

/** Returns the code of the reason why the server would refuse these lines, or null. */
export function findPricingError({items, discount = 0, shippingFee = 0}) {
  const subtotal = calculateSubtotal(items);
  if (items.length === 0) {
    return 'no_items';
  }
  if (items.length > MAX_LINE_COUNT) {
    return 'too_many_lines';
  }
  if (items.some(item => item.qty > MAX_QUANTITY)) {
    return 'quantity_too_large';
  }
  if (subtotal + shippingFee > MAX_AMOUNT) {
    return 'total_too_large';
  }
  return discount > subtotal ? 'discount_too_large' : null;
}

/** Returns the `{name, amount}` lines that add up to the total, without those that are zero. */
export function listTotalLines(totals) {
  const adjustments = [
    {name: 'discount', amount: -totals.discount},
    {name: 'shippingFee', amount: totals.shippingFee},
    {name: 'channelAdjustment', amount: totals.channelAdjustmentAmount},
    {name: 'rounding', amount: totals.roundingAmount},
  ];
  return [
    {name: 'subtotal', amount: totals.subtotal},
    ...adjustments.filter(line => line.amount),
  ];
}
