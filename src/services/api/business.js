/** @import {BusinessCreate, BusinessPublic, BusinessUpdate} from './schema' */

/**
 * @param {BusinessCreate} request
 * @returns {Promise<BusinessPublic>}
 */
export const createBusiness = (client, request) =>
  client.post('/businesses', request);

/**
 * @param {BusinessUpdate} request
 * @returns {Promise<BusinessPublic>}
 */
export const updateBusiness = (client, request) =>
  client.patch('/business', request);

/** @returns {Promise<BusinessPublic>} */
export const uploadPaymentQr = (client, file) =>
  client.upload({method: 'PUT', url: '/business/payment-qr', file});

/** @returns {Promise<BusinessPublic>} */
export const deletePaymentQr = client => client.delete('/business/payment-qr');
