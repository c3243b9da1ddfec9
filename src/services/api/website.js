/** @import {WebhookSecret, WebsiteChannel, WebsiteKey} from './schema' */

/** @returns {Promise<WebsiteChannel>} */
export const getWebsiteChannel = client => client.get('/channels/website');

/** @returns {Promise<WebsiteKey>} */
export const replaceWebsiteKey = client => client.post('/channels/website/key');

/** @returns {Promise<WebhookSecret>} */
export const replaceWooCommerceSecret = client =>
  client.post('/channels/website/woocommerce/secret');

/** @param {WebhookSecret} request */
export const saveShopifySecret = (client, request) =>
  client.put('/channels/website/shopify/secret', request);

export const disconnectPlatform = (client, platform) =>
  client.delete(`/channels/website/connections/${platform}`);

/** @returns {Promise<WebsiteChannel>} */
export const retryDelivery = (client, deliveryId) =>
  client.post(`/channels/website/deliveries/${deliveryId}/retry`);

export const dismissDelivery = (client, deliveryId) =>
  client.delete(`/channels/website/deliveries/${deliveryId}`);
