/**
 * Saves the orders of the local dates `from` to `to`, both included, as the device file `path`.
 * @returns {Promise<string>} The file's URI.
 */
export const downloadOrders = (client, {from, to}, path) =>
  client.download(`/exports/orders?from=${from}&to=${to}`, path);

/** @returns {Promise<string>} The URI of the device file `path`. */
export const downloadProducts = (client, path) =>
  client.download('/exports/products', path);
