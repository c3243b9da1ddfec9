// Each `getStock` parameter returns a variation's stock, or null if it is not tracked.
import {getPriceRange, getStockLevel} from './products';

const SHORTAGE_LEVELS = ['negative', 'soldOut', 'low'];

function getLowestStock(product, getStock) {
  return Math.min(
    ...product.variations.map(
      variation => getStock(variation) ?? Number.MAX_SAFE_INTEGER,
    ),
  );
}

const SORT_KEY_GETTERS = {
  recent: product => -Date.parse(product.updatedAt),
  lowestStock: getLowestStock,
  lowestPrice: product => getPriceRange(product).min,
  highestPrice: product => -getPriceRange(product).min,
};

export const SORT_ORDERS = ['name', ...Object.keys(SORT_KEY_GETTERS)];

/** `products` must be in name order, which breaks ties. */
export function sortProducts(products, sortOrder, getStock) {
  if (sortOrder === 'name') {
    return products;
  }
  const getKey = SORT_KEY_GETTERS[sortOrder];
  return products
    .map((product, index) => ({product, index, key: getKey(product, getStock)}))
    .sort((a, b) => a.key - b.key || a.index - b.index)
    .map(({product}) => product);
}

export function hasShortage(product, getStock) {
  return product.variations.some(variation =>
    SHORTAGE_LEVELS.includes(
      getStockLevel(getStock(variation), product.lowStockThreshold),
    ),
  );
}

export function hasSoldOutVariation(product, getStock) {
  return getLowestStock(product, getStock) <= 0;
}

/** Returns the most severe stock level below 'inStock' with its variation count, or null. */
export function findShortage(product, getStock) {
  const levels = product.variations.map(variation =>
    getStockLevel(getStock(variation), product.lowStockThreshold),
  );
  const level = SHORTAGE_LEVELS.find(name => levels.includes(name));
  return level
    ? {level, variationCount: levels.filter(name => name === level).length}
    : null;
}
