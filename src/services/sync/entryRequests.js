import * as ordersApi from '../api/orders';
import {ApiError} from '../api/ApiError';

// Each function resolves with `{order, applied?}`.
const SEND_BY_TYPE = {
  createOrder: async (client, {payload}) => ({
    order: await ordersApi.createOrder(client, payload),
  }),
  changeStatus: (client, {orderId, payload}) =>
    ordersApi.changeStatus(client, orderId, payload),
  editOrder: async (client, {orderId, payload}) => ({
    order: await ordersApi.editOrder(client, orderId, payload),
  }),
  markPaid: async (client, {orderId, payload}) => ({
    order: await ordersApi.markPaid(client, orderId, payload),
  }),
  async addProof(client, {orderId, payload: {filePath, ...fields}}) {
    const uri = await client.files.getFileUri(filePath);
    if (!uri) {
      const message = `The file ${filePath} is no longer on the device.`;
      throw new ApiError({code: 'photo_missing', message, status: 410});
    }
    const file = {uri, name: 'proof.jpg', type: 'image/jpeg'};
    return ordersApi.uploadProof(client, orderId, fields, file);
  },
  deleteProof: async (client, {orderId, payload}) => ({
    order: await ordersApi.deleteProof(client, orderId, payload.proofId),
  }),
};

export function isPhotoEntry(entry) {
  return entry.type === 'addProof' || entry.type === 'deleteProof';
}

/** Sends an outbox entry. Resolves with the server's order and whether the change was applied. */
export async function sendEntry(client, entry) {
  const {order, applied = true} = await SEND_BY_TYPE[entry.type](client, entry);
  if (order?.id !== entry.orderId) {
    const message = `The response does not hold order ${entry.orderId}.`;
    throw new ApiError({code: 'unreachable', message});
  }
  return {order, isApplied: applied};
}
