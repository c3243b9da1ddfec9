export function hasOptions(product) {
  return product.variations[0].id !== product.id;
}

export function getVariationPrice(product, variation) {
  return variation.price ?? product.basePrice;
}

export function getPriceRange(product) {
  const prices = product.variations.map(variation =>
    getVariationPrice(product, variation),
  );
  return {min: Math.min(...prices), max: Math.max(...prices)};
}

/** Returns 'untracked', 'negative', 'soldOut', 'low' or 'inStock'. */
export function getStockLevel(stock, lowStockThreshold) {
  if (stock === null) {
    return 'untracked';
  }
  if (stock <= 0) {
    return stock < 0 ? 'negative' : 'soldOut';
  }
  return stock <= lowStockThreshold ? 'low' : 'inStock';
}

/** Returns the fields of an order line that describe what is sold. */
export function describeLine(product, variation) {
  return {
    productId: product.id,
    variationId: variation.id,
    nameSnapshot: product.name,
    variationLabel: variation.label || null,
  };
}

/** Returns `{product, variation}` for a barcode or SKU; `variation` is null if it needs choosing. */
export function findByCode(products, code) {
  const expectedCode = code.trim().toLowerCase();
  const hasCode = ({barcode, sku}) =>
    [barcode, sku].some(value => value?.toLowerCase() === expectedCode);
  for (const product of products) {
    const variation = product.variations.find(hasCode);
    if (variation || hasCode(product)) {
      const onlyVariation = hasOptions(product) ? null : product.variations[0];
      return {product, variation: variation ?? onlyVariation};
    }
  }
  return null;
}

/**
 * Returns `{variation, line}` for adding one `product` to an order in `currency`. `line` is null if
 * the seller must first choose a variation or type a price.
 */
export function planLine(product, knownVariation, currency) {
  const variation = hasOptions(product)
    ? knownVariation
    : product.variations[0];
  if (!variation || product.currency !== currency) {
    return {variation, line: null};
  }
  const unitPrice = getVariationPrice(product, variation);
  return {
    variation,
    line: {...describeLine(product, variation), unitPrice, qty: 1},
  };
}
