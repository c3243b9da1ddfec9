/** @import {ShopeeAuthorizationPublic, ShopeeListingLink, ShopeeListingPage, ShopeeStatus} from './schema' */

/** @returns {Promise<ShopeeStatus>} */
export const getShopeeStatus = client => client.get('/channels/shopee');

/** @returns {Promise<ShopeeAuthorizationPublic>} */
export const startAuthorization = client =>
  client.post('/channels/shopee/authorization');

/** @returns {Promise<ShopeeStatus>} */
export const disconnectShop = client => client.delete('/channels/shopee');

/** @returns {Promise<ShopeeStatus>} */
export const syncShop = client => client.post('/channels/shopee/sync');

/** @returns {Promise<ShopeeStatus>} */
export const startProductImport = client =>
  client.post('/channels/shopee/product-import');

/** @returns {Promise<ShopeeListingPage>} */
export const listUnmatchedListings = (client, cursor) =>
  client.get('/channels/shopee/unmatched-listings', {cursor});

/** @param {ShopeeListingLink} request */
export const linkListing = (client, listingId, request) =>
  client.put(
    `/channels/shopee/listings/${encodeURIComponent(listingId)}/link`,
    request,
  );
