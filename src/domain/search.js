import {getNationalDigits, getPhoneQueryDigits} from './phones';
import {memoizeByRow} from './rows';

/** Removes case and accents. The server's `fold_text` gives the same result. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function foldTexts(texts) {
  return foldText(texts.filter(Boolean).join('\n'));
}

const getOrderSearchKeys = memoizeByRow(order => ({
  text: foldTexts([
    order.customerName,
    order.shipment?.trackingNumber,
    order.number && `#${order.number}`,
    order.shortReference,
    order.externalRef,
  ]),
  phoneDigits: getNationalDigits(order.customerPhone ?? ''),
}));

/** Starts with the folded name, so it also serves as the product's sort key. */
const getProductSearchText = memoizeByRow(product =>
  foldTexts([
    product.name,
    product.sku,
    product.barcode,
    ...product.variations.flatMap(({label, sku, barcode}) => [
      label,
      sku,
      barcode,
    ]),
  ]),
);

const compareTexts = (a, b) => (a < b ? -1 : Number(a > b));

/** The id breaks ties, so that a sale never swaps two products of one name. */
export function compareProductNames(a, b) {
  return (
    compareTexts(getProductSearchText(a), getProductSearchText(b)) ||
    compareTexts(a.id, b.id)
  );
}

/** Derives the orders' search keys now, so that the first keystroke does not. */
export function prepareOrderSearch(orders) {
  orders.forEach(getOrderSearchKeys);
}

/** Matches as `GET /orders?q=` does. */
export function searchOrders(orders, query) {
  const text = foldText(query.trim());
  const digits = getPhoneQueryDigits(query);
  if (!text) {
    return orders;
  }
  return orders.filter(order => {
    const keys = getOrderSearchKeys(order);
    return (
      keys.text.includes(text) || (digits && keys.phoneDigits.includes(digits))
    );
  });
}

/** Keeps the products whose name, SKUs, barcodes and options contain every word of `query`. */
export function searchProducts(products, query) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return words.reduce(
    (matches, word) =>
      matches.filter(product => getProductSearchText(product).includes(word)),
    products,
  );
}
