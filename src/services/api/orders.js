/** @import {OrderCounts, OrderPage, OrderPublic, ProofUploadResult, StatusChangeResult} from './schema' */

/** @returns {Promise<OrderPage>} */
export const listOrders = (client, query) => client.get('/orders', query);

/** @returns {Promise<OrderCounts>} */
export const countOrders = (client, query) =>
  client.get('/orders/counts', query);

/** @returns {Promise<OrderPublic>} */
export const getOrder = (client, orderId) => client.get(`/orders/${orderId}`);

/** @returns {Promise<OrderPublic>} */
export const createOrder = (client, request) => client.post('/orders', request);

/** @returns {Promise<StatusChangeResult>} */
export const changeStatus = (client, orderId, request) =>
  client.post(`/orders/${orderId}/status`, request);

/** @returns {Promise<OrderPublic>} */
export const editOrder = (client, orderId, request) =>
  client.post(`/orders/${orderId}/edits`, request);

/** @returns {Promise<OrderPublic>} */
export const markPaid = (client, orderId, request) =>
  client.post(`/orders/${orderId}/payments`, request);

/** @returns {Promise<ProofUploadResult>} */
export const uploadProof = (client, orderId, fields, file) =>
  client.upload({
    method: 'POST',
    url: `/orders/${orderId}/proofs`,
    fields,
    file,
  });

/** @returns {Promise<OrderPublic>} */
export const deleteProof = (client, orderId, proofId) =>
  client.delete(`/orders/${orderId}/proofs/${proofId}`);
