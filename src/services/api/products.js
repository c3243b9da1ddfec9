/** @import {ProductList, ProductPublic} from './schema' */

// The response holds the whole catalogue.
const LIST_TIMEOUT_MS = 120_000;

/** @returns {Promise<ProductList>} */
export const listProducts = client =>
  client.request({method: 'GET', url: '/products', timeout: LIST_TIMEOUT_MS});

/** @returns {Promise<ProductPublic>} */
export const createProduct = (client, request) =>
  client.post('/products', request);

/** @returns {Promise<ProductPublic>} */
export const updateProduct = (client, productId, request) =>
  client.put(`/products/${productId}`, request);

/** @returns {Promise<ProductPublic>} */
export const deleteProduct = (client, productId) =>
  client.delete(`/products/${productId}`);

/** @returns {Promise<ProductPublic>} */
export const adjustStock = (client, productId, request) =>
  client.post(`/products/${productId}/stock-adjustments`, request);

/** @returns {Promise<ProductPublic>} */
export const uploadProductImage = (client, productId, file) =>
  client.upload({method: 'PUT', url: `/products/${productId}/image`, file});

/** @returns {Promise<ProductPublic>} */
export const deleteProductImage = (client, productId) =>
  client.delete(`/products/${productId}/image`);
